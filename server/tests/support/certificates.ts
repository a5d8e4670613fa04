import 'reflect-metadata';
import { createHash, webcrypto } from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  type X509Certificate,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { CompactSign } from 'jose';

const ASN1_NULL = new Uint8Array([5, 0]);

interface CertificateOptions {
  isAuthority: boolean;
  oid: string | null;
  notBefore: string;
  notAfter: string;
}

interface KeyedCertificate {
  certificate: X509Certificate;
  privateKey: webcrypto.CryptoKey;
}

export interface CertificateChain {
  leaf: KeyedCertificate;
  intermediate: KeyedCertificate;
  root: KeyedCertificate;
}

export interface ChainOptions {
  /** Issues the chain under this root in place of a new one. */
  root?: KeyedCertificate;
  intermediate?: Partial<CertificateOptions>;
  leaf?: Partial<CertificateOptions>;
}

async function issueCertificate(
  commonName: string,
  issuer: KeyedCertificate | null,
  options: Partial<CertificateOptions>,
): Promise<KeyedCertificate> {
  const { isAuthority = true, oid = null, notBefore = '2020-01-01', notAfter = '2040-01-01' } = options;
  // As in Apple's chain, the authorities use P-384 and the leaf uses P-256.
  const namedCurve = commonName === 'Test Leaf' ? 'P-256' : 'P-384';
  const keys = await webcrypto.subtle.generateKey({ name: 'ECDSA', namedCurve }, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${commonName}`,
    issuer: issuer?.certificate.subject ?? `CN=${commonName}`,
    notBefore: new Date(notBefore),
    notAfter: new Date(notAfter),
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    extensions: [
      new BasicConstraintsExtension(isAuthority, undefined, true),
      ...(oid ? [new Extension(oid, false, ASN1_NULL)] : []),
    ],
  });
  return { certificate, privateKey: keys.privateKey };
}

/** Generates a chain with the structure of the App Store's. */
export async function createCertificateChain(options: ChainOptions = {}): Promise<CertificateChain> {
  const root = options.root ?? (await issueCertificate('Test Root', null, {}));
  const intermediate = await issueCertificate('Test Intermediate', root, {
    oid: '1.2.840.113635.100.6.2.1',
    ...options.intermediate,
  });
  const leaf = await issueCertificate('Test Leaf', intermediate, {
    isAuthority: false,
    oid: '1.2.840.113635.100.6.11.1',
    ...options.leaf,
  });
  return { leaf, intermediate, root };
}

export function getRootFingerprint({ root }: CertificateChain): string {
  return createHash('sha256').update(Buffer.from(root.certificate.rawData)).digest('hex');
}

export function encodeChain({ leaf, intermediate, root }: CertificateChain): string[] {
  return [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
}

export function signPayload(
  chain: CertificateChain,
  payload: object,
  x5c = encodeChain(chain),
): Promise<string> {
  return new CompactSign(Buffer.from(JSON.stringify({ signedDate: Date.parse('2027-02-01'), ...payload })))
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(chain.leaf.privateKey);
}
