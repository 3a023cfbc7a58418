import type { NewWishlistItem } from "@corkwell/schemas/wishlist";
import { subDays } from "date-fns/subDays";
import { randomUUID } from "node:crypto";
import { getCurrentPick } from "../../src/controllers/daily-picks/picks.controller";
import { saveWishlistItem } from "../../src/controllers/taste/wishlist.controller";
import type { Services } from "../../src/services/services";
import type { DemoUsers } from "./users.seed";

const PAST_PICK_COUNT = 11;
const SAVED_PICK_AGES_IN_DAYS = [2, 8];

const CHAT_WINE: NewWishlistItem["wine"] = {
  name: "Etna Rosso",
  producer: "Benanti",
  region: "Etna",
  country: "IT",
  colour: "red",
  grapes: ["Nerello Mascalese"],
};

export async function seedToday(
  services: Services,
  { maria: { userId } }: DemoUsers,
): Promise<void> {
  for (let ageInDays = PAST_PICK_COUNT; ageInDays > 0; ageInDays--) {
    const pastTime = subDays(services.clock.getNow(), ageInDays);
    const pastServices = { ...services, clock: { getNow: () => pastTime } };
    const { wine } = await getCurrentPick(pastServices, userId);
    if (SAVED_PICK_AGES_IN_DAYS.includes(ageInDays)) {
      await saveWishlistItem(pastServices, userId, {
        id: randomUUID(),
        wine,
        source: "daily_pick",
      });
    }
  }
  await saveWishlistItem(services, userId, { id: randomUUID(), wine: CHAT_WINE, source: "chat" });
}
