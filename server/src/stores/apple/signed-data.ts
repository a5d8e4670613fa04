import { compactVerify, errors } from 'jose';
import { z } from 'zod';
import { parseJson } from '../../json.js';
import { createRejection, createSuccess, type Result } from '../../result.js';
import { type SigningKey, verifyCertificateChain } from './certificate-chain.js';

const MAX_CACHED_CHAIN_COUNT = 32;

const headerSchema = z.object({ alg: z.literal('ES256'), x5c: z.array(z.base64()) });
const signedDateSchema = z.object({ signedDate: z.number() });

/** Verifies an App Store JWS and returns its payload, parsed with `schema`. */
type SignedDataVerifier = <Payload>(jws: string, schema: z.ZodType<Payload>) => Promise<Result<Payload>>;

export function createSignedDataVerifier(rootFingerprints: string[]): SignedDataVerifier {
  // Apple signs with few chains, and verifying one costs more than the rest of a cached check.
  const keysByHeader = new Map<string, SigningKey>();

  function getSigningKey(encodedHeader: string): Result<SigningKey> {
    const cachedKey = keysByHeader.get(encodedHeader);
    if (cachedKey) return createSuccess(cachedKey);

    const header = headerSchema.safeParse(parseJson(Buffer.from(encodedHeader, 'base64url').toString()));
    if (!header.success) return createRejection('The JWS header must have alg ES256 and an x5c chain');
    const key = verifyCertificateChain(header.data.x5c, rootFingerprints);
    if (key.ok) {
      if (keysByHeader.size >= MAX_CACHED_CHAIN_COUNT) keysByHeader.clear();
      keysByHeader.set(encodedHeader, key.value);
    }
    return key;
  }

  return async (jws, schema) => {
    const [encodedHeader = ''] = jws.split('.', 1);
    const key = getSigningKey(encodedHeader);
    if (!key.ok) return key;
    const json = await verifySignature(jws, key.value);
    if (!json.ok) return json;

    const payload = schema.safeParse(json.value);
    if (payload.success) return createSuccess(payload.data);
    const fieldNames = payload.error.issues.map((issue) => issue.path.join('.'));
    return createRejection(`The JWS payload has an unexpected ${fieldNames.join(', ')}`);
  };
}

async function verifySignature(jws: string, key: SigningKey): Promise<Result<unknown>> {
  let json: unknown;
  try {
    const { payload } = await compactVerify(jws, key.publicKey, { algorithms: ['ES256'] });
    json = parseJson(Buffer.from(payload).toString());
  } catch (error) {
    if (error instanceof errors.JOSEError) return createRejection(`The JWS is invalid (${error.code})`);
    throw error;
  }

  // A lifetime purchase outlives its signing certificate, so validity is checked at the time of signing.
  const signedDate = signedDateSchema.safeParse(json).data?.signedDate;
  if (signedDate === undefined || signedDate < key.validFromMs || signedDate > key.validToMs) {
    return createRejection('The certificate chain is not valid at signedDate');
  }
  return createSuccess(json);
}
