import { expect, it } from "vitest";
import { purgeExpiredCredentials } from "../../src/jobs/auth.jobs";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();

function requestRefresh({ refreshToken }) {
  return server.request("POST", "/auth/refresh", { refreshToken });
}

async function getAccountStatus({ accessToken }) {
  return (await server.request("GET", "/me", undefined, { Authorization: `Bearer ${accessToken}` }))
    .status;
}

it("expires an access token after an hour", async () => {
  const { session } = await server.signUp();
  server.clock.advanceTime({ hours: 1 });

  expect(await getAccountStatus(session)).toBe(401);
});

it("repeats a refresh whose reply was lost days earlier", async () => {
  const { session } = await server.signUp();
  await requestRefresh(session);
  server.clock.advanceTime({ days: 9 });

  const retry = await requestRefresh(session);

  expect(await getAccountStatus(retry.body)).toBe(200);
});

it("ends the session when a refresh token is reused after its successor", async () => {
  const { session } = await server.signUp();
  const second = await requestRefresh(session);
  const third = await requestRefresh(second.body);

  expect((await requestRefresh(session)).status).toBe(401);
  expect(await getAccountStatus(third.body)).toBe(401);
});

it("revokes both tokens at sign-out", async () => {
  const client = await server.signUp();

  await client.fetchBody("POST", "/auth/sign-out");

  expect(await getAccountStatus(client.session)).toBe(401);
  expect((await requestRefresh(client.session)).status).toBe(401);
});

it("stores tokens only as hashes", async () => {
  const { session } = await server.signUp();

  const storedText = JSON.stringify(
    await server.services.database.selectFrom("sessionTokens").selectAll().execute(),
  );

  expect(storedText).not.toContain(session.accessToken);
  expect(storedText).not.toContain(session.refreshToken);
});

it("purges idle sessions and keeps active ones", async () => {
  await server.signUp();
  server.clock.advanceTime({ days: 179 });
  const activeClient = await server.signUp();
  server.clock.advanceTime({ days: 20 });

  await purgeExpiredCredentials(server.services);

  expect(await server.services.database.selectFrom("sessions").select("userId").execute()).toEqual([
    { userId: activeClient.userId },
  ]);
});
