import { readFileSync } from "node:fs";
import { z } from "zod";
import { ApiError } from "../../http/api-error";
import { createAppleVerifier } from "./apple-verifier";
import type { ReceiptVerifier } from "./types";

export const receiptEnvironmentSchema = z
  .object({
    APPLE_BUNDLE_ID: z.string().min(1).optional(),
    APPLE_ROOT_CERTIFICATE_PATH: z.string().min(1).optional(),
    APPLE_ACCEPT_SANDBOX: z.stringbool().default(false),
  })
  .refine(
    (environment) => !environment.APPLE_BUNDLE_ID === !environment.APPLE_ROOT_CERTIFICATE_PATH,
    "Set both APPLE_BUNDLE_ID and APPLE_ROOT_CERTIFICATE_PATH, or neither",
  );

async function refusePurchase(): Promise<never> {
  throw new ApiError(422, "store_not_configured", "APPLE_BUNDLE_ID is not set on this server");
}

export function createReceiptVerifier(
  environment: z.infer<typeof receiptEnvironmentSchema>,
): ReceiptVerifier {
  const { APPLE_BUNDLE_ID: bundleId, APPLE_ROOT_CERTIFICATE_PATH: certificatePath } = environment;
  if (!bundleId || !certificatePath)
    return {
      isConfigured: false,
      verifyReceipt: refusePurchase,
      verifyNotification: refusePurchase,
    };
  return createAppleVerifier({
    bundleId,
    rootCertificate: readFileSync(certificatePath),
    acceptsSandbox: environment.APPLE_ACCEPT_SANDBOX,
  });
}
