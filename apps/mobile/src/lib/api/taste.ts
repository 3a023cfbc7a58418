import type { QuizAnswers, TasteProfile } from "@corkwell/schemas/taste";
import type { ApiClient } from "./client";

const TASTE_PROFILE_PATH = "/me/taste-profile";

export function getTasteProfile(api: ApiClient): Promise<TasteProfile> {
  return api.request({ path: TASTE_PROFILE_PATH });
}

export function saveQuizAnswers(api: ApiClient, body: QuizAnswers): Promise<TasteProfile> {
  return api.request({ method: "PUT", path: TASTE_PROFILE_PATH, body });
}
