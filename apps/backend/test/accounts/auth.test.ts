import { describe, expect, it } from "vitest";
import { ADULT_PROFILE, generateEmail } from "../../dev/api-client";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();
const PASSWORD = "correct horse";

async function requestLink(email = generateEmail()) {
  await server.request("POST", "/auth/email-link", { email });
  return server.getLinkToken(email);
}

function verifyLink(token, fields = { profile: ADULT_PROFILE }) {
  return server.request("POST", "/auth/verify", { token, ...fields });
}

function requestSignIn(email, password, headers?) {
  return server.request("POST", "/auth/password", { email, password }, headers);
}

describe("email link", () => {
  it("creates an account with a Glass household and its country's currency", async () => {
    const client = await server.signUp({ country: "GB" });

    expect(await client.getAccount()).toMatchObject({
      user: { birthYear: 1990, currency: "GBP", discoverable: false, tourDone: false },
      household: { ownerId: client.userId, plan: "glass", planStatus: "none" },
      usage: { bottleCount: 0, bottleLimit: 100, aiTurnCount: 0, aiTurnLimit: 20 },
    });
  });

  it("signs in to the same account whatever the case of the address", async () => {
    const { session } = await server.signUp();

    const response = await verifyLink(await requestLink(session.user.email.toUpperCase()), {});

    expect(response.body.user.id).toBe(session.user.id);
  });

  it("works once", async () => {
    const token = await requestLink();

    const responses = await Promise.all([verifyLink(token), verifyLink(token)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it("expires after 15 minutes", async () => {
    const token = await requestLink();
    server.clock.advanceTime({ minutes: 15 });

    expect((await verifyLink(token)).body.error.code).toBe("invalid_link");
  });

  it("stays valid after profile_required", async () => {
    const token = await requestLink();

    expect((await verifyLink(token, {})).body.error.code).toBe("profile_required");
    expect((await verifyLink(token)).status).toBe(200);
  });

  it("stays valid after a mail scanner opens its page", async () => {
    const token = await requestLink();

    const page = await server.request("GET", `/auth/link?token=${token}`);

    expect(page.body.toString()).toContain(`corkwell://verify?token=${token}`);
    expect((await verifyLink(token)).status).toBe(200);
  });

  it("does not render markup from the token on its page", async () => {
    const page = await server.request("GET", `/auth/link?token=${encodeURIComponent('"><b>x')}`);

    expect(page.body.toString()).not.toContain("<b>");
  });

  it("is limited to five requests per address", async () => {
    const email = generateEmail();
    for (let count = 0; count < 5; count++) await requestLink(email);

    const response = await server.request("POST", "/auth/email-link", { email });

    expect(response.status).toBe(429);
  });
});

describe("age gate", () => {
  it.each([
    ["PT", "2009-01-08", 200],
    ["PT", "2009-01-09", 403],
    ["US", "2007-01-08", 403],
    ["US", "2006-01-08", 200],
    ["IN", "2003-06-01", 403],
  ])("answers country %s and birthDate %s with %d", async (country, birthDate, expectedStatus) => {
    const response = await verifyLink(await requestLink(), {
      profile: { ...ADULT_PROFILE, country, birthDate },
    });

    expect(response.status).toBe(expectedStatus);
  });

  it("stores neither an account nor the address of an underage person", async () => {
    const email = generateEmail();
    await requestLink(email);
    await verifyLink(await requestLink(email), {
      profile: { ...ADULT_PROFILE, birthDate: "2015-01-01" },
    });

    const { rows } = await server.services.pool.query(
      "select from users where email = $1 union all select from email_links where email = $1",
      [email],
    );

    expect(rows).toEqual([]);
  });
});

describe("password", () => {
  it("signs in with the password set at sign-up", async () => {
    const { session } = await server.signUp({ password: PASSWORD });

    expect((await requestSignIn(session.user.email, PASSWORD)).body.user).toEqual(session.user);
  });

  it("answers a wrong password, a missing password and an unknown address alike", async () => {
    const withPassword = await server.signUp({ password: PASSWORD });
    const withoutPassword = await server.signUp();
    const emails = [
      withPassword.session.user.email,
      withoutPassword.session.user.email,
      generateEmail(),
    ];

    const responses = await Promise.all(
      emails.map((email) => requestSignIn(email, "wrong password")),
    );

    expect(responses.map(({ status, body }) => [status, body])).toEqual(
      Array(3).fill([401, responses[0].body]),
    );
  });

  it("refuses the eleventh attempt on an account", async () => {
    const { session } = await server.signUp({ password: PASSWORD });
    for (let count = 0; count < 10; count++) await requestSignIn(session.user.email, "wrong");

    expect((await requestSignIn(session.user.email, PASSWORD)).status).toBe(429);
  });

  it("limits a client address whatever its X-Forwarded-For", async () => {
    for (let count = 0; count < 120; count++) await verifyLink("unknown");

    const response = await requestSignIn(generateEmail(), PASSWORD, {
      "X-Forwarded-For": "192.0.2.1",
    });

    expect(response.status).toBe(429);
  });

  it("is reset through an email link", async () => {
    const { email } = (await server.signUp({ password: PASSWORD })).session.user;

    await verifyLink(await requestLink(email), { password: "new password" });

    expect((await requestSignIn(email, PASSWORD)).status).toBe(401);
    expect((await requestSignIn(email, "new password")).status).toBe(200);
  });

  it("ends the other sessions when it changes", async () => {
    const client = await server.signUp({ password: PASSWORD });
    const { refreshToken } = (await requestSignIn(client.session.user.email, PASSWORD)).body;

    await client.fetchBody("PUT", "/me/password", {
      password: "new password",
      currentPassword: PASSWORD,
    });

    expect((await server.request("POST", "/auth/refresh", { refreshToken })).status).toBe(401);
    expect((await client.request("GET", "/me")).status).toBe(200);
  });

  it("does not change without the current password", async () => {
    const client = await server.signUp({ password: PASSWORD });

    const response = await client.request("PUT", "/me/password", { password: "new password" });

    expect(response.body.error.code).toBe("wrong_password");
  });
});
