import * as x509 from "@peculiar/x509";
import { compactVerify, decodeJwt, decodeProtectedHeader } from "jose";
import { X509Certificate } from "node:crypto";
import { z } from "zod";

/** Apple's root also issues developers' certificates. These extensions mark the App Store's own. */
export const RECEIPT_SIGNING_OID = "1.2.840.113635.100.6.11.1";
export const DEVELOPER_RELATIONS_OID = "1.2.840.113635.100.6.2.1";

const chainSchema = z.tuple([z.base64(), z.base64(), z.base64()]);

function assertIssued(
  certificate: X509Certificate,
  issuer: X509Certificate,
  extensionOid: string,
): void {
  if (!issuer.ca || !certificate.checkIssued(issuer) || !certificate.verify(issuer.publicKey)) {
    throw new Error("x5c does not chain to the configured root certificate");
  }
  if (!new x509.X509Certificate(certificate.toString()).getExtension(extensionOid)) {
    throw new Error(`x5c lacks extension ${extensionOid}`);
  }
}

/** Returns the payload of a JWS that the App Store signed. The root in its x5c is never trusted. */
export async function verifyAppleSignature(jws: string, root: X509Certificate): Promise<unknown> {
  const [leafData, intermediateData] = chainSchema.parse(decodeProtectedHeader(jws).x5c);
  const leaf = new X509Certificate(Buffer.from(leafData, "base64"));
  const intermediate = new X509Certificate(Buffer.from(intermediateData, "base64"));
  assertIssued(intermediate, root, DEVELOPER_RELATIONS_OID);
  assertIssued(leaf, intermediate, RECEIPT_SIGNING_OID);
  await compactVerify(jws, leaf.publicKey, { algorithms: ["ES256"] });

  const payload = decodeJwt(jws);
  const signedDate = z.number().parse(payload.signedDate);
  const wasValid = [leaf, intermediate, root].every(
    ({ validFrom, validTo }) =>
      Date.parse(validFrom) <= signedDate && signedDate <= Date.parse(validTo),
  );
  if (!wasValid) throw new Error(`x5c was not valid at signedDate ${signedDate}`);
  return payload;
}
