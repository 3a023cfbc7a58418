import { subDays } from "date-fns/subDays";
import { createCellarCache } from "../../src/controllers/chat/chat-context.controller";
import { sendChatMessage } from "../../src/controllers/chat/chat.controller";
import type { Services } from "../../src/services/services";
import { featureWine } from "./featured-wines";
import type { DemoUsers } from "./users.seed";

const DEMO_QUESTIONS = [
  { ageInDays: 12, text: "How long does an open bottle keep?" },
  { ageInDays: 4, text: "Thai green curry on a weeknight" },
  { ageInDays: 2, text: "A red to buy for pizza night, under €20" },
  { ageInDays: 1, text: "Roast lamb for six on Sunday" },
];

/** Asks the real sommelier, so it runs after the cellar and shops are seeded. */
export async function seedConversations(services: Services, { maria }: DemoUsers): Promise<void> {
  const cellarCache = createCellarCache();
  const { signal } = new AbortController();
  for (const { ageInDays, text } of DEMO_QUESTIONS) {
    const clock = { getNow: () => subDays(services.clock.getNow(), ageInDays) };
    const { message } = await sendChatMessage(
      { ...services, clock },
      cellarCache,
      maria,
      { text },
      signal,
    );
    const [wineToBuy] = message.winesToBuy;
    if (wineToBuy) await featureWine(services, "Adega do Largo", wineToBuy.wine);
  }
}
