// @peculiar/x509 requires this polyfill to load first.
import 'reflect-metadata';
import { type KeyObject, X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { createRejection, createSuccess, type Result } from '../../result.js';

// Apple's root also issues developers' certificates. Only App Store signing certificates have these extensions.
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

/** A leaf's public key, and the period in which all three certificates are valid. */
export interface SigningKey {
  publicKey: KeyObject;
  validFromMs: number;
  validToMs: number;
}

function parseCertificate(base64Der: string): X509Certificate | null {
  try {
    return new X509Certificate(Buffer.from(base64Der, 'base64'));
  } catch {
    return null;
  }
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

// Node's X509Certificate cannot read extensions.
function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return new ParsedCertificate(new Uint8Array(certificate.raw)).getExtension(oid) !== null;
}

/**
 * Verifies a JWS `x5c` header: leaf, intermediate and root, in base64 DER.
 * `rootFingerprints` are SHA-256 digests in upper-case hexadecimal. Revocation (OCSP) is not checked.
 */
export function verifyCertificateChain(x5c: string[], rootFingerprints: string[]): Result<SigningKey> {
  if (x5c.length !== 3) return createRejection(`x5c must have 3 certificates, received ${x5c.length}`);
  const [leaf, intermediate, root] = x5c.map(parseCertificate);
  if (!leaf || !intermediate || !root) return createRejection('x5c has a malformed certificate');

  if (!rootFingerprints.includes(root.fingerprint256.replaceAll(':', ''))) {
    return createRejection('The root certificate is not trusted');
  }
  if (!isIssuedBy(intermediate, root) || !isIssuedBy(leaf, intermediate)) {
    return createRejection('A certificate is not signed by the next certificate authority in x5c');
  }
  if (!hasExtension(intermediate, INTERMEDIATE_OID)) {
    return createRejection(`The intermediate certificate lacks extension ${INTERMEDIATE_OID}`);
  }
  if (!hasExtension(leaf, LEAF_OID))
    return createRejection(`The leaf certificate lacks extension ${LEAF_OID}`);

  const certificates = [leaf, intermediate, root];
  return createSuccess({
    publicKey: leaf.publicKey,
    validFromMs: Math.max(...certificates.map(({ validFrom }) => Date.parse(validFrom))),
    validToMs: Math.min(...certificates.map(({ validTo }) => Date.parse(validTo))),
  });
}
