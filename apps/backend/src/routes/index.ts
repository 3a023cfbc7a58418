import type { App } from "../http/openapi";
import type { Services } from "../services/services";
import { mountHealthRoutes } from "./health.routes";
import { mountAuthRoutes } from "./auth.routes";
import { mountAccountRoutes } from "./account.routes";
import { mountImportRoutes } from "./imports.routes";
import { mountBottleRoutes } from "./bottles.routes";
import { mountPlaceRoutes } from "./places.routes";
import { mountOpeningRoutes } from "./openings.routes";
import { mountMediaRoutes } from "./media.routes";
import { mountScanRoutes } from "./scan.routes";
import { mountChatRoutes } from "./chat.routes";
import { mountTasteRoutes } from "./taste.routes";
import { mountDailyPickRoutes } from "./daily-picks.routes";
import { mountWishlistRoutes } from "./wishlist.routes";
import { mountTastingMemberRoutes } from "./tasting-members.routes";
import { mountTastingRoutes } from "./tastings.routes";
import { mountFollowRoutes } from "./follows.routes";
import { mountPeopleRoutes } from "./people.routes";
import { mountModerationRoutes } from "./moderation.routes";
import { mountFeedRoutes } from "./feed.routes";
import { mountShopRoutes } from "./shops.routes";
import { mountCityRoutes } from "./cities.routes";
import { mountSuggestionRoutes } from "./suggestions.routes";
import { mountHouseholdRoutes } from "./household.routes";
import { mountBillingRoutes } from "./billing.routes";
import { mountPersonalDataRoutes } from "./personal-data.routes";
import { mountLegalRoutes } from "./legal.routes";

/** Routes match in this order: /bottles/export and /tastings/link precede the routes with an :id. */
export const ROUTE_GROUPS: ((app: App, services: Services) => void)[] = [
  mountHealthRoutes,
  mountAuthRoutes,
  mountAccountRoutes,
  mountImportRoutes,
  mountBottleRoutes,
  mountPlaceRoutes,
  mountOpeningRoutes,
  mountMediaRoutes,
  mountScanRoutes,
  mountChatRoutes,
  mountTasteRoutes,
  mountDailyPickRoutes,
  mountWishlistRoutes,
  mountTastingMemberRoutes,
  mountTastingRoutes,
  mountFollowRoutes,
  mountPeopleRoutes,
  mountModerationRoutes,
  mountFeedRoutes,
  mountShopRoutes,
  mountCityRoutes,
  mountSuggestionRoutes,
  mountHouseholdRoutes,
  mountBillingRoutes,
  mountPersonalDataRoutes,
  mountLegalRoutes,
];
