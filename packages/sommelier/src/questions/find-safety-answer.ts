import { normalizeText } from "@corkwell/domain/text";
import { SAFETY_ANSWERS, type SafetySubject } from "../knowledge/explanations/safety-answers";
import { SAFETY_RULES } from "./safety-rules";

export interface SafetyAnswer {
  subject: SafetySubject;
  text: string;
}

/** Returns the fixed wording of the first rule that matches `text`, or null. */
export function findSafetyAnswer(text: string): SafetyAnswer | null {
  const normalizedText = normalizeText(text);
  const rule = SAFETY_RULES.find(({ pattern }) => pattern.test(normalizedText));
  return rule ? { subject: rule.subject, text: SAFETY_ANSWERS[rule.subject] } : null;
}
