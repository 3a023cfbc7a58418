import * as x509 from "@peculiar/x509";
import { SignJWT } from "jose";
import {
  DEVELOPER_RELATIONS_OID,
  RECEIPT_SIGNING_OID,
} from "../../src/services/receipts/apple-signature";

const ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const ASN1_NULL = new Uint8Array([5, 0]);

async function issueCertificate(subject, extensions, issuer?) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, ["sign", "verify"]);
  const certificate = await x509.X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date("2026-01-01"),
    notAfter: new Date("2030-01-01"),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions,
  });
  return { keys, certificate };
}

/** Generates a certificate chain of the App Store's shape, and signs payloads with it. */
export async function createTestAppStore(leafOid = RECEIPT_SIGNING_OID) {
  const authority = new x509.BasicConstraintsExtension(true);
  const root = await issueCertificate("CN=Root", [authority]);
  const intermediate = await issueCertificate(
    "CN=Intermediate",
    [authority, new x509.Extension(DEVELOPER_RELATIONS_OID, false, ASN1_NULL)],
    root,
  );
  const leaf = await issueCertificate(
    "CN=Leaf",
    [new x509.Extension(leafOid, false, ASN1_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString("base64"));
  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    signPayload: (payload) =>
      new SignJWT(payload).setProtectedHeader({ alg: "ES256", x5c }).sign(leaf.keys.privateKey),
  };
}
