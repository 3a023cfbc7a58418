import type { Grape } from "../types";
import { CENTRAL_EUROPE_GRAPES } from "./central-europe";
import { EASTERN_EUROPE_GRAPES } from "./eastern-europe";
import { FRANCE_GRAPES } from "./france";
import { IBERIA_GRAPES } from "./iberia";
import { ITALY_GRAPES } from "./italy";
import { NEW_WORLD_GRAPES } from "./new-world";

/** Each grape is filed under the area that it is best known for. */
export const GRAPES: readonly Grape[] = [
  ...FRANCE_GRAPES,
  ...ITALY_GRAPES,
  ...IBERIA_GRAPES,
  ...CENTRAL_EUROPE_GRAPES,
  ...EASTERN_EUROPE_GRAPES,
  ...NEW_WORLD_GRAPES,
];
