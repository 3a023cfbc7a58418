import { generateJoinCode } from "@corkwell/domain/join-codes";
import { INVITE_CODE_LENGTH } from "@corkwell/schemas/membership";
import { hash, randomBytes, randomInt } from "node:crypto";

export function generateToken(): string {
  return randomBytes(32).toString("hex");
}

export function hashToken(token: string): string {
  return hash("sha256", token, "base64url");
}

/** Returns a random code that people read aloud and type: a household invite or friend code. */
export function generateCode(): string {
  return generateJoinCode(INVITE_CODE_LENGTH, randomInt);
}
