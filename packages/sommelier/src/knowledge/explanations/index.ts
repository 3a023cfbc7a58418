import { ADDITIVES_AND_DIETS_EXPLANATIONS } from "./additives-and-diets";
import { AGEING_EXPLANATIONS } from "./ageing";
import { BUYING_EXPLANATIONS } from "./buying";
import { CLOSURES_AND_BOTTLES_EXPLANATIONS } from "./closures-and-bottles";
import { CONFUSIONS_EXPLANATIONS } from "./confusions";
import { COOKING_EXPLANATIONS } from "./cooking";
import { FAULTS_EXPLANATIONS } from "./faults";
import { HISTORY_AND_LEARNING_EXPLANATIONS } from "./history-and-learning";
import { HOME_WINEMAKING_EXPLANATIONS } from "./home-winemaking";
import { LABELS_EXPLANATIONS } from "./labels";
import { MISHAPS_EXPLANATIONS } from "./mishaps";
import { OPENED_BOTTLES_EXPLANATIONS } from "./opened-bottles";
import { PAIRING_PRINCIPLES_EXPLANATIONS } from "./pairing-principles";
import { REGIONAL_QUESTIONS_EXPLANATIONS } from "./regional-questions";
import { RESTAURANTS_AND_PARTIES_EXPLANATIONS } from "./restaurants-and-parties";
import { SERVING_EXPLANATIONS } from "./serving";
import { SPARKLING_EXPLANATIONS } from "./sparkling";
import { STORAGE_EXPLANATIONS } from "./storage";
import { SWEET_AND_FORTIFIED_EXPLANATIONS } from "./sweet-and-fortified";
import { TASTING_EXPLANATIONS } from "./tasting";
import { VITICULTURE_EXPLANATIONS } from "./viticulture";
import { WINEMAKING_EXPLANATIONS } from "./winemaking";
import type { Explanation } from "./types";

export const EXPLANATIONS: Explanation[] = [
  ...ADDITIVES_AND_DIETS_EXPLANATIONS,
  ...AGEING_EXPLANATIONS,
  ...BUYING_EXPLANATIONS,
  ...CLOSURES_AND_BOTTLES_EXPLANATIONS,
  ...CONFUSIONS_EXPLANATIONS,
  ...COOKING_EXPLANATIONS,
  ...FAULTS_EXPLANATIONS,
  ...HISTORY_AND_LEARNING_EXPLANATIONS,
  ...HOME_WINEMAKING_EXPLANATIONS,
  ...LABELS_EXPLANATIONS,
  ...MISHAPS_EXPLANATIONS,
  ...OPENED_BOTTLES_EXPLANATIONS,
  ...PAIRING_PRINCIPLES_EXPLANATIONS,
  ...REGIONAL_QUESTIONS_EXPLANATIONS,
  ...RESTAURANTS_AND_PARTIES_EXPLANATIONS,
  ...SERVING_EXPLANATIONS,
  ...SPARKLING_EXPLANATIONS,
  ...STORAGE_EXPLANATIONS,
  ...SWEET_AND_FORTIFIED_EXPLANATIONS,
  ...TASTING_EXPLANATIONS,
  ...VITICULTURE_EXPLANATIONS,
  ...WINEMAKING_EXPLANATIONS,
];
