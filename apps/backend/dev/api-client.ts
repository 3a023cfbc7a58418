import type { PaidPlan } from "@corkwell/domain/plans";
import type { Account, Session, SignUpProfile } from "@corkwell/schemas/accounts";
import type { Bottle, NewBottle } from "@corkwell/schemas/bottles";
import type { NewOpening, Opening } from "@corkwell/schemas/openings";
import type { Place } from "@corkwell/schemas/places";
import { randomUUID } from "node:crypto";

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- Callers assert on arbitrary JSON.
type Json = any;

export type Transport = (path: string, init?: RequestInit) => Promise<Response>;

export interface ApiResponse<Body = Json> {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for any other content type. */
  body: Body;
}

export type SignUpOptions = Partial<SignUpProfile> & { email?: string; password?: string };

export const ADULT_PROFILE: SignUpProfile = {
  displayName: "Alex",
  birthDate: "1990-05-17",
  country: "PT",
  timeZone: "Europe/Lisbon",
};

export function generateEmail(): string {
  return `${randomUUID()}@corkwell.test`;
}

export async function sendRequest<Body = Json>(
  transport: Transport,
  method: string,
  path: string,
  body?: unknown,
  headers: Record<string, string> = {},
): Promise<ApiResponse<Body>> {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await transport(path, {
    method,
    headers: isJson ? { "Content-Type": "application/json", ...headers } : headers,
    body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
  });
  const hasJsonBody = response.headers.get("Content-Type")?.includes("json");
  return {
    status: response.status,
    headers: response.headers,
    body: hasJsonBody ? await response.json() : (Buffer.from(await response.arrayBuffer()) as Body),
  };
}

/** A signed-in HTTP client for tests, benchmarks and evaluations. */
export class ApiClient {
  constructor(
    private readonly transport: Transport,
    public session: Session,
  ) {}

  get userId(): string {
    return this.session.user.id;
  }

  /** Returns the response whatever its status. A 401 triggers one refresh, as in the app. */
  async request<Body = Json>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<ApiResponse<Body>> {
    const sendAuthorized = (): Promise<ApiResponse<Body>> =>
      sendRequest(this.transport, method, path, body, {
        Authorization: `Bearer ${this.session.accessToken}`,
      });
    const response = await sendAuthorized();
    if (response.status !== 401) return response;
    const { refreshToken } = this.session;
    const refresh = await sendRequest(this.transport, "POST", "/auth/refresh", { refreshToken });
    if (refresh.status !== 200) return response;
    this.session = refresh.body;
    return sendAuthorized();
  }

  /** Returns the body of a successful response, and throws for any other. */
  async fetchBody<Body = Json>(method: string, path: string, body?: unknown): Promise<Body> {
    const response = await this.request<Body>(method, path, body);
    if (response.status >= 300)
      throw new Error(
        `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
      );
    return response.body;
  }

  getAccount(): Promise<Account> {
    return this.fetchBody("GET", "/me");
  }

  createBottle(fields: Partial<NewBottle> = {}): Promise<Bottle> {
    return this.fetchBody("POST", "/bottles", {
      id: randomUUID(),
      name: "Barolo",
      colour: "red",
      quantity: 1,
      ...fields,
    });
  }

  getBottle(id: string): Promise<Bottle> {
    return this.fetchBody("GET", `/bottles/${id}`);
  }

  createPlace(name: string): Promise<Place> {
    return this.fetchBody("PUT", `/places/${randomUUID()}`, { name });
  }

  openBottle(bottleId: string, fields: Partial<NewOpening> = {}): Promise<Opening> {
    return this.fetchBody("POST", "/openings", {
      id: randomUUID(),
      bottleId,
      participantIds: [],
      ...fields,
    });
  }

  undoOpening(id: string): Promise<Opening> {
    return this.fetchBody("POST", `/openings/${id}/undo`);
  }

  async rateOpening(id: string, score: number, note = ""): Promise<void> {
    await this.fetchBody("PUT", `/openings/${id}/rating`, { score, note });
  }

  async purchasePlan(plan: PaidPlan): Promise<void> {
    await this.fetchBody("POST", "/billing/purchases", {
      store: "apple",
      receipt: `dev:${plan}:yearly:${randomUUID()}`,
    });
  }

  async joinHousehold(member: ApiClient): Promise<void> {
    const { inviteCode } = (await member.getAccount()).household;
    await this.fetchBody("POST", "/household/join", { inviteCode });
  }
}

/** Signs up through an email link. `getToken` reads the token from the mail sent to `email`. */
export async function signUpClient(
  transport: Transport,
  getToken: (email: string) => Promise<string | null>,
  { email = generateEmail(), password, ...profile }: SignUpOptions = {},
): Promise<ApiClient> {
  await sendRequest(transport, "POST", "/auth/email-link", { email });
  const response = await sendRequest(transport, "POST", "/auth/verify", {
    token: await getToken(email),
    profile: { ...ADULT_PROFILE, ...profile },
    password,
  });
  if (response.status !== 200)
    throw new Error(`Sign-up returned ${response.status}: ${JSON.stringify(response.body)}`);
  return new ApiClient(transport, response.body);
}

/** Returns the token in the newest mail that the dev backend sent to `email`. */
export async function getDevLinkToken(transport: Transport, email: string): Promise<string | null> {
  const mailbox = await sendRequest(
    transport,
    "GET",
    `/dev/mailbox?to=${encodeURIComponent(email)}`,
  );
  return mailbox.body[0].token;
}

/** Signs up a new user on the dev backend at `backendUrl`. */
export function signUpDevClient(backendUrl: string, options?: SignUpOptions): Promise<ApiClient> {
  const transport: Transport = (path, init) => fetch(`${backendUrl}${path}`, init);
  return signUpClient(transport, (email) => getDevLinkToken(transport, email), options);
}
