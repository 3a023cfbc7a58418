import { signUpProfileSchema } from "@corkwell/schemas/accounts";

export interface BirthDateFields {
  day: string;
  month: string;
  year: string;
}

/** Returns YYYY-MM-DD, or null unless the fields form a real date no later than `localDate`. */
export function parseBirthDate(
  { day, month, year }: BirthDateFields,
  localDate: string,
): string | null {
  const birthDate = [year, month, day].map((part) => part.trim().padStart(2, "0")).join("-");
  const isValid = signUpProfileSchema.shape.birthDate.safeParse(birthDate).success;
  return isValid && birthDate <= localDate ? birthDate : null;
}
