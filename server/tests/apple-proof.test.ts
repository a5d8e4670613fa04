import { describe, expect, it } from 'vitest';
import {
  type ChainOptions,
  createCertificateChain,
  encodeChain,
  signPayload,
} from './support/certificates.js';
import { trustedChain } from './support/credentials.js';
import { buildAppleProof, buildTransaction } from './support/fake-app-store.js';
import { startTestSystem } from './support/test-system.js';

const transaction = buildTransaction();
const UNSIGNED_CERTIFICATE = 'A certificate is not signed by the next certificate authority in x5c';
const INVALID_DATE = 'The certificate chain is not valid at signedDate';
const INVALID_HEADER = 'The JWS header must have alg ES256 and an x5c chain';
const INVALID_SIGNATURE = 'The JWS is invalid (ERR_JWS_SIGNATURE_VERIFICATION_FAILED)';

/** The purchase is active at the store, so only the proof can cause the rejection. */
async function expectRejection(signedTransaction: string, message: string): Promise<void> {
  const { appStore, verify, readRows } = await startTestSystem();
  appStore.setPurchase({ transaction });

  const response = await verify({ store: 'apple', signedTransaction }).expect(422);

  expect(response.body).toEqual({ error: { code: 'proof_rejected', message } });
  expect(appStore.requests).toEqual([]);
  expect(await readRows()).toEqual([]);
}

function encodeSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

describe('the certificate chain', () => {
  it('is rejected under a wrong root', async () => {
    const jws = await signPayload(await createCertificateChain(), transaction);

    await expectRejection(jws, 'The root certificate is not trusted');
  });

  it.each<[string, ChainOptions, string]>([
    [
      'the leaf lacks its OID',
      { leaf: { oid: null } },
      'The leaf certificate lacks extension 1.2.840.113635.100.6.11.1',
    ],
    [
      'the intermediate lacks its OID',
      { intermediate: { oid: null } },
      'The intermediate certificate lacks extension 1.2.840.113635.100.6.2.1',
    ],
    ['the intermediate is not an authority', { intermediate: { isAuthority: false } }, UNSIGNED_CERTIFICATE],
    ['the leaf expired before signedDate', { leaf: { notAfter: '2027-01-31' } }, INVALID_DATE],
    ['the leaf starts after signedDate', { leaf: { notBefore: '2027-02-02' } }, INVALID_DATE],
    [
      'the intermediate expired before signedDate',
      { intermediate: { notAfter: '2027-01-31' } },
      INVALID_DATE,
    ],
  ])('is rejected when %s', async (_name, options, message) => {
    const chain = await createCertificateChain({ root: trustedChain.root, ...options });

    await expectRejection(await signPayload(chain, transaction), message);
  });

  it('is rejected when the trusted root did not sign the intermediate', async () => {
    const chain = { ...(await createCertificateChain()), root: trustedChain.root };

    await expectRejection(await signPayload(chain, transaction), UNSIGNED_CERTIFICATE);
  });

  it('is rejected when the trusted intermediate did not sign the leaf', async () => {
    const chain = { ...trustedChain, leaf: (await createCertificateChain()).leaf };

    await expectRejection(await signPayload(chain, transaction), UNSIGNED_CERTIFICATE);
  });

  it.each([
    ['two certificates', encodeChain(trustedChain).slice(1), 'x5c must have 3 certificates, received 2'],
    ['a malformed certificate', encodeChain(trustedChain).with(0, 'AAAA'), 'x5c has a malformed certificate'],
  ])('is rejected with %s', async (_name, x5c, message) => {
    await expectRejection(await signPayload(trustedChain, transaction, x5c), message);
  });

  it('is accepted when the leaf expired after signedDate', async () => {
    const { appStore, verify } = await startTestSystem();
    appStore.setPurchase({ transaction });
    const chain = await createCertificateChain({ root: trustedChain.root, leaf: { notAfter: '2022-01-01' } });

    const response = await verify(
      await buildAppleProof({ ...transaction, signedDate: Date.parse('2021-06-01') }, chain),
    );

    expect(response.body).toMatchObject({ premium: true });
  });
});

describe('the signed transaction', () => {
  it('is rejected when it is not a JWS', async () => {
    await expectRejection('not a JWS', INVALID_HEADER);
  });

  it('is rejected when it is unsigned', async () => {
    const header = encodeSegment({ alg: 'none', x5c: encodeChain(trustedChain) });

    await expectRejection(`${header}.${encodeSegment(transaction)}.`, INVALID_HEADER);
  });

  it('is rejected when another key signed it', async () => {
    const jws = await signPayload(await createCertificateChain(), transaction, encodeChain(trustedChain));

    await expectRejection(jws, INVALID_SIGNATURE);
  });

  it('is rejected when its payload was changed, even if the purchase and the chain are cached', async () => {
    const { appStore, verify } = await startTestSystem();
    appStore.setPurchase({ transaction });
    const proof = await buildAppleProof(transaction);
    await verify(proof).expect(200);
    const payload = encodeSegment({ ...transaction, productId: 'premium_annual' });

    const response = await verify({
      ...proof,
      signedTransaction: proof.signedTransaction.split('.').with(1, payload).join('.'),
    });

    expect(response.body).toEqual({ error: { code: 'proof_rejected', message: INVALID_SIGNATURE } });
  });

  it.each([
    ['another app', { bundleId: 'com.example.other' }, 'The JWS payload has an unexpected bundleId'],
    ['the Xcode environment', { environment: 'Xcode' }, 'The JWS payload has an unexpected environment'],
    ['another product', { productId: 'coins_100' }, 'productId is not a Premium product'],
  ])('is rejected when it is for %s', async (_name, overrides, message) => {
    await expectRejection(await signPayload(trustedChain, buildTransaction(overrides)), message);
  });
});
