import type { App } from "../http/openapi";
import type { Services } from "../services/services";
import { registerHealthRoutes } from "./health.routes";
import { registerAuthRoutes } from "./auth.routes";
import { registerAccountRoutes } from "./account.routes";
import { registerImportRoutes } from "./imports.routes";
import { registerBottleRoutes } from "./bottles.routes";
import { registerPlaceRoutes } from "./places.routes";
import { registerOpeningRoutes } from "./openings.routes";
import { registerMediaRoutes } from "./media.routes";
import { registerScanRoutes } from "./scan.routes";
import { registerChatRoutes } from "./chat.routes";
import { registerTasteRoutes } from "./taste.routes";
import { registerDailyPickRoutes } from "./daily-picks.routes";
import { registerWishlistRoutes } from "./wishlist.routes";
import { registerTastingMemberRoutes } from "./tasting-members.routes";
import { registerTastingRoutes } from "./tastings.routes";
import { registerFollowRoutes } from "./follows.routes";
import { registerPeopleRoutes } from "./people.routes";
import { registerModerationRoutes } from "./moderation.routes";
import { registerFeedRoutes } from "./feed.routes";
import { registerShopRoutes } from "./shops.routes";
import { registerCityRoutes } from "./cities.routes";
import { registerSuggestionRoutes } from "./suggestions.routes";
import { registerHouseholdRoutes } from "./household.routes";
import { registerBillingRoutes } from "./billing.routes";
import { registerPersonalDataRoutes } from "./personal-data.routes";
import { registerLegalRoutes } from "./legal.routes";

/** Routes match in this order: /bottles/export and /tastings/link precede the routes with an :id. */
export const ROUTE_REGISTRARS: ((app: App, services: Services) => void)[] = [
  registerHealthRoutes,
  registerAuthRoutes,
  registerAccountRoutes,
  registerImportRoutes,
  registerBottleRoutes,
  registerPlaceRoutes,
  registerOpeningRoutes,
  registerMediaRoutes,
  registerScanRoutes,
  registerChatRoutes,
  registerTasteRoutes,
  registerDailyPickRoutes,
  registerWishlistRoutes,
  registerTastingMemberRoutes,
  registerTastingRoutes,
  registerFollowRoutes,
  registerPeopleRoutes,
  registerModerationRoutes,
  registerFeedRoutes,
  registerShopRoutes,
  registerCityRoutes,
  registerSuggestionRoutes,
  registerHouseholdRoutes,
  registerBillingRoutes,
  registerPersonalDataRoutes,
  registerLegalRoutes,
];
