import { STORAGE_EXPLANATIONS } from "./storage";
import type { Explanation } from "./types";

export const EXPLANATIONS: Explanation[] = [...STORAGE_EXPLANATIONS];
