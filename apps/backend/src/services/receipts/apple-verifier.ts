import { STORE_PRODUCTS } from "@corkwell/domain/plans";
import { idSchema } from "@corkwell/schemas/common";
import { X509Certificate } from "node:crypto";
import { z } from "zod";
import { ApiError } from "../../http/api-error";
import { verifyAppleSignature } from "./apple-signature";
import type { ReceiptVerifier, VerifiedTransaction } from "./types";

const dateSchema = z.number().transform((milliseconds) => new Date(milliseconds));

/** The fields of Apple's JWSTransactionDecodedPayload that the verifier reads. */
const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  environment: z.string(),
  productId: z.string(),
  purchaseDate: dateSchema,
  signedDate: dateSchema,
  expiresDate: dateSchema,
  revocationDate: dateSchema.optional(),
  appAccountToken: idSchema.nullable().catch(null),
});

/** JWSRenewalInfoDecodedPayload. */
const renewalSchema = z.object({
  autoRenewStatus: z.number(),
  gracePeriodExpiresDate: dateSchema.optional(),
});

/** responseBodyV2DecodedPayload. Its transaction states the outcome, so its type is not needed. */
const notificationSchema = z.object({
  data: z
    .object({ signedTransactionInfo: z.string(), signedRenewalInfo: z.string() })
    .partial()
    .optional(),
});

interface AppleOptions {
  bundleId: string;
  /** Apple Root CA - G3, as DER or PEM. */
  rootCertificate: Buffer;
  acceptsSandbox: boolean;
}

function rejectSignedData(cause: Error): never {
  const reason = cause instanceof z.ZodError ? "unexpected structure" : cause.message;
  throw new ApiError(422, "invalid_receipt", `The signed data is invalid: ${reason}`);
}

export function createAppleVerifier({
  bundleId,
  rootCertificate,
  acceptsSandbox,
}: AppleOptions): ReceiptVerifier {
  const root = new X509Certificate(rootCertificate);
  const environments = acceptsSandbox ? ["Production", "Sandbox"] : ["Production"];

  async function readTransaction(jws: string): Promise<VerifiedTransaction> {
    const transaction = transactionSchema.parse(await verifyAppleSignature(jws, root));
    const product = STORE_PRODUCTS.find(({ id }) => id === transaction.productId);
    if (transaction.bundleId !== bundleId)
      throw new Error(`bundleId ${transaction.bundleId} is not ${bundleId}`);
    if (!environments.includes(transaction.environment))
      throw new Error(`environment ${transaction.environment} is not accepted`);
    if (!product) throw new Error(`productId ${transaction.productId} is unknown`);
    return {
      id: transaction.originalTransactionId,
      buyerId: transaction.appAccountToken,
      plan: product.plan,
      period: product.period,
      purchasedAt: transaction.purchaseDate,
      signedAt: transaction.signedDate,
      expiresAt: transaction.expiresDate,
      isRevoked: transaction.revocationDate !== undefined,
    };
  }

  async function readNotification(jws: string): Promise<VerifiedTransaction | null> {
    const { data } = notificationSchema.parse(await verifyAppleSignature(jws, root));
    if (!data?.signedTransactionInfo) return null;
    const transaction = await readTransaction(data.signedTransactionInfo);
    if (!data.signedRenewalInfo) return transaction;
    const renewal = renewalSchema.parse(await verifyAppleSignature(data.signedRenewalInfo, root));
    return {
      ...transaction,
      renewal: {
        willRenew: renewal.autoRenewStatus === 1,
        graceExpiresAt: renewal.gracePeriodExpiresDate ?? null,
      },
    };
  }

  return {
    isConfigured: true,
    verifyReceipt: (receipt) => readTransaction(receipt).catch(rejectSignedData),
    verifyNotification: (signedPayload) => readNotification(signedPayload).catch(rejectSignedData),
  };
}
