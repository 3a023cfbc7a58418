import type { WineStyle } from "../types";
import { AROMATIC_WHITE_STYLES } from "./aromatic-whites";
import { BOLD_RED_STYLES } from "./bold-reds";
import { CRISP_WHITE_STYLES } from "./crisp-whites";
import { DESSERT_STYLES } from "./dessert";
import { FORTIFIED_STYLES } from "./fortified";
import { LIGHT_RED_STYLES } from "./light-reds";
import { RICH_WHITE_STYLES } from "./rich-whites";
import { ROSE_STYLES } from "./roses";
import { SPARKLING_STYLES } from "./sparkling";

/** Each WineColour is also the id of its generic style. */
export const STYLES: readonly WineStyle[] = [
  ...LIGHT_RED_STYLES,
  ...BOLD_RED_STYLES,
  ...CRISP_WHITE_STYLES,
  ...RICH_WHITE_STYLES,
  ...AROMATIC_WHITE_STYLES,
  ...ROSE_STYLES,
  ...SPARKLING_STYLES,
  ...DESSERT_STYLES,
  ...FORTIFIED_STYLES,
];
