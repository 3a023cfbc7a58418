import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { generateEmail, type ApiClient } from "../../dev/api-client";
import { importFile } from "../../dev/import-client";
import { uploadImage } from "../../dev/media-client";
import { executeCommand } from "../../src/controllers/tastings/commands.controller";
import { LISBON } from "../discover/fixtures";
import { createTasting, joinTasting } from "../tastings/fixtures";
import type { TestServer } from "./test-server";

export const SAMPLE_PASSWORD = "correct horse";
export const SAMPLE_CSV = Buffer.from("name,vintage,quantity\nBarolo,2016,2\n");
export const SAMPLE_IMAGE = await sharp({
  create: { width: 16, height: 16, channels: 3, background: "white" },
})
  .jpeg()
  .toBuffer();

/** These are created again for each request. */
const SINGLE_USE_RESOURCES = ["$newId", "$linkToken"];

/** Returns a function that creates a resource of `client` on first use, and returns its id or code. */
export function createResourceResolver(server: TestServer, client: ApiClient) {
  const factories = {
    $newId: () => randomUUID(),
    $user: () => client.userId,
    $receipt: () => `dev:decanter:yearly:${randomUUID()}`,
    $friendCode: async () => (await server.signUp()).session.user.friendCode,
    $refreshToken: () => client.session.refreshToken,
    $inviteCode: async () => (await (await server.signUp()).getAccount()).household.inviteCode,
    $tastingCode: async () => (await createTasting(await server.signUp())).code,
    $email: async () => (await server.signUp({ password: SAMPLE_PASSWORD })).session.user.email,
    $pickDate: async () => (await client.fetchBody("GET", "/ai/daily-pick")).date,
    $place: async () => (await client.createPlace("Attic")).id,
    $image: async () => (await uploadImage(client, SAMPLE_IMAGE)).labelImageKey,
    $bottle: async () => (await client.createBottle({ quantity: 40 })).id,
    $secondBottle: async () => (await client.createBottle()).id,
    $opening: async () => (await client.openBottle(await resolveResource("$bottle"))).id,
    $tasting: async () => (await createTasting(client)).id,
    async $linkToken() {
      const email = generateEmail();
      await server.request("POST", "/auth/email-link", { email });
      return server.getLinkToken(email);
    },
    async $member() {
      const member = await server.signUp();
      await member.joinHousehold(client);
      return member.userId;
    },
    async $friend() {
      const friend = await server.signUp();
      await server.createFriendship(client, friend);
      return friend.userId;
    },
    async $guest() {
      const guest = await server.signUp();
      const tastingId = await resolveResource("$tasting");
      await joinTasting(guest, await client.fetchBody("GET", `/tastings/${tastingId}`));
      return guest.userId;
    },
    async $endedTasting() {
      await client.purchasePlan("sommelier");
      const { id: tastingId } = await createTasting(client);
      await client.fetchBody("POST", `/tastings/${tastingId}/start`);
      await executeCommand(server.services, client.userId, {
        type: "end",
        tastingId,
        eventId: "1",
      });
      return tastingId;
    },
    async $conversation() {
      await client.purchasePlan("sommelier");
      const { conversationId } = await client.fetchBody("POST", "/ai/chat", { text: "Hello" });
      return conversationId;
    },
    async $import() {
      const importId = randomUUID();
      await importFile(client, SAMPLE_CSV, { importId });
      return importId;
    },
    async $wishlistItem() {
      const item = { id: randomUUID(), wine: { name: "Gavi" }, source: "shop" };
      return (await client.fetchBody("POST", "/wishlist", item)).id;
    },
    async $shop() {
      const shop = { id: randomUUID(), name: "Adega", featured: ["Gavi"], ...LISBON };
      await server.services.database.insertInto("shops").values(shop).execute();
      return shop.id;
    },
  };
  const resources = new Map<string, string>();

  async function resolveResource(name: string): Promise<string> {
    if (!resources.has(name) || SINGLE_USE_RESOURCES.includes(name)) {
      resources.set(name, await factories[name]());
    }
    return resources.get(name) as string;
  }

  return resolveResource;
}
