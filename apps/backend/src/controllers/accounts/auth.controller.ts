import { getDrinkingAge, isOfDrinkingAge } from "@corkwell/domain/drinking-age";
import type {
  EmailLinkRequest,
  LinkVerification,
  PasswordChange,
  PasswordSignIn,
  Session,
  SignUpProfile,
} from "@corkwell/schemas/accounts";
import { TZDate } from "@date-fns/tz";
import * as argon2 from "@node-rs/argon2";
import { addMinutes } from "date-fns/addMinutes";
import { lightFormat } from "date-fns/lightFormat";
import { sql } from "kysely";
import type { Database } from "../../database/connection";
import type { UserRow } from "../../database/schema/accounts";
import { ApiError } from "../../http/api-error";
import { composeLinkMail, LINK_LIFETIME_MINUTES } from "../../services/mail/link-mail";
import type { Services } from "../../services/services";
import { generateToken, hashToken } from "../../services/tokens";
import { startSession, type Actor } from "./sessions.controller";
import { createUser } from "./users.controller";

const LINKS_PER_EMAIL = { name: "links-per-email", maxCount: 5, periodSeconds: 900 };
const PASSWORDS_PER_EMAIL = { name: "passwords-per-email", maxCount: 10, periodSeconds: 900 };

/** Verified when an account or its password is missing, so that timing discloses neither. */
const DECOY_PASSWORD_HASH = argon2.hashSync(generateToken());

function findUserByEmail(database: Database, email: string): Promise<UserRow | undefined> {
  return database
    .selectFrom("users")
    .selectAll()
    .where("email", "=", email)
    .where("deletedAt", "is", null)
    .executeTakeFirst();
}

function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  return argon2.verify(passwordHash ?? DECOY_PASSWORD_HASH, password.normalize("NFKC"));
}

/** Stores `password` and ends every session of the user except `keptSessionId`. */
async function replacePassword(
  transaction: Database,
  userId: string,
  password: string,
  keptSessionId: string | null,
): Promise<void> {
  const passwordHash = await argon2.hash(password.normalize("NFKC"));
  await transaction.updateTable("users").set({ passwordHash }).where("id", "=", userId).execute();
  await transaction
    .deleteFrom("sessions")
    .where("userId", "=", userId)
    .where("id", "is distinct from", keptSessionId)
    .execute();
}

function requireAdultProfile(profile: SignUpProfile | undefined, now: Date): SignUpProfile {
  if (!profile)
    throw new ApiError(422, "profile_required", "profile is required for a new account");
  const localDate = lightFormat(new TZDate(now, profile.timeZone), "yyyy-MM-dd");
  if (!isOfDrinkingAge(profile.birthDate, profile.country, localDate)) {
    throw new ApiError(
      403,
      "underage",
      `Age is below ${getDrinkingAge(profile.country)}, the minimum for country ${profile.country}`,
    );
  }
  return profile;
}

export async function sendEmailLink(
  { database, clock, config, mail, rateLimiter }: Services,
  request: EmailLinkRequest,
): Promise<void> {
  await rateLimiter.countRequest(LINKS_PER_EMAIL, request.email);
  const token = generateToken();
  await database
    .insertInto("emailLinks")
    .values({
      tokenHash: hashToken(token),
      email: request.email,
      expiresAt: addMinutes(clock.getNow(), LINK_LIFETIME_MINUTES),
    })
    .execute();
  const query = new URLSearchParams({ token });
  if (request.purpose !== "sign-in") query.set("purpose", request.purpose);
  await mail.sendMail(composeLinkMail(request, `${config.PUBLIC_URL}/auth/link?${query}`));
}

/** Any refusal rolls the transaction back, which leaves the token unconsumed. */
function consumeEmailLink(
  { database, clock }: Services,
  { token, profile, password }: LinkVerification,
): Promise<Session> {
  const now = clock.getNow();
  return database.transaction().execute(async (transaction) => {
    const link = await transaction
      .deleteFrom("emailLinks")
      .where("tokenHash", "=", hashToken(token))
      .where("expiresAt", ">", now)
      .returning("email")
      .executeTakeFirst();
    if (!link) throw new ApiError(401, "invalid_link", "token is unknown, used or expired");

    // Serializes concurrent verifications of two links for one new address.
    await sql`select pg_advisory_xact_lock(hashtext(${link.email}))`.execute(transaction);
    const existingUser = await findUserByEmail(transaction, link.email);
    const userId =
      existingUser?.id ??
      (await createUser(transaction, link.email, requireAdultProfile(profile, now), now));
    if (password) await replacePassword(transaction, userId, password, null);
    return startSession(transaction, userId, now);
  });
}

export async function verifyEmailLink(
  services: Services,
  verification: LinkVerification,
): Promise<Session> {
  try {
    return await consumeEmailLink(services, verification);
  } catch (error) {
    // Links hold an email address, and nothing is stored about an underage person.
    if (error instanceof ApiError && error.code === "underage") {
      const { database } = services;
      const email = database
        .selectFrom("emailLinks")
        .select("email")
        .where("tokenHash", "=", hashToken(verification.token));
      await database.deleteFrom("emailLinks").where("email", "in", email).execute();
    }
    throw error;
  }
}

export async function signInWithPassword(
  { database, clock, rateLimiter }: Services,
  { email, password }: PasswordSignIn,
): Promise<Session> {
  await rateLimiter.countRequest(PASSWORDS_PER_EMAIL, email);
  const user = await findUserByEmail(database, email);
  const isPasswordCorrect = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordCorrect)
    throw new ApiError(401, "invalid_credentials", "email and password do not match an account");
  await rateLimiter.resetCount(PASSWORDS_PER_EMAIL, email);
  return startSession(database, user.id, clock.getNow());
}

export async function changePassword(
  { database, rateLimiter }: Services,
  actor: Actor,
  { password, currentPassword = "" }: PasswordChange,
): Promise<void> {
  const { email, passwordHash } = await database
    .selectFrom("users")
    .select(["email", "passwordHash"])
    .where("id", "=", actor.userId)
    .executeTakeFirstOrThrow();
  await rateLimiter.countRequest(PASSWORDS_PER_EMAIL, email);
  if (passwordHash && !(await verifyPassword(passwordHash, currentPassword))) {
    throw new ApiError(403, "wrong_password", "currentPassword does not match the stored password");
  }
  await database
    .transaction()
    .execute((transaction) =>
      replacePassword(transaction, actor.userId, password, actor.sessionId),
    );
}
