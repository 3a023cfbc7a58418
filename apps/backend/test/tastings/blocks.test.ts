import { expect, it } from "vitest";
import { setUpTestServer } from "../support/test-server";
import { createEndedRoom, createTasting, joinTasting } from "./fixtures";

const server = setUpTestServer();

it("answers the code of a host who blocked the caller like an unknown code", async () => {
  const [host, blockedUser] = [await server.signUp(), await server.signUp()];
  await host.fetchBody("PUT", `/blocks/${blockedUser.userId}`);

  await expect(joinTasting(blockedUser, await createTasting(host))).rejects.toThrow("not_found");
});

it("hides the invitation of a blocked host", async () => {
  const [host, friend] = [await server.signUp(), await server.signUp()];
  await server.createFriendship(host, friend);
  const { id } = await createTasting(host);
  await host.fetchBody("POST", `/tastings/${id}/invitations`, { userIds: [friend.userId] });

  await friend.fetchBody("PUT", `/blocks/${host.userId}`);

  expect((await friend.fetchBody("GET", "/tastings")).tastings).toEqual([]);
});

it("does not name a blocked user as the closest palate", async () => {
  const { host, guest, secondGuest, path } = await createEndedRoom(server, [
    [4, 3],
    [4, 3],
    [3.5, 3],
  ]);
  await host.purchasePlan("decanter");

  await host.fetchBody("PUT", `/blocks/${guest.userId}`);

  const { closestPalate } = await host.fetchBody("GET", `${path}/insights`);
  expect(closestPalate.person.id).toBe(secondGuest.userId);
});
