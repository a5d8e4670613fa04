import { Router } from 'express';
import { jwtVerify } from 'jose';
import { type CertificateChain, signPayload } from './certificates.js';
import { appleApiKeys, credentialVariables, trustedChain } from './credentials.js';
import { type FakeHttpServer, startFakeHttpServer } from './fake-http-server.js';

interface AppleTransaction {
  bundleId: string;
  environment: string;
  productId: string;
  transactionId: string;
  originalTransactionId: string;
  expiresDate?: number;
  revocationDate?: number;
  signedDate?: number;
}

interface AppleRecord {
  transaction: AppleTransaction;
  /** The subscription status; 1 (active) by default. */
  status?: number;
  gracePeriodExpiresDate?: number;
}

export interface FakeAppStore extends FakeHttpServer {
  /** Adds a purchase, or replaces the one with the same originalTransactionId. */
  setPurchase(record: AppleRecord): void;
}

export function buildTransaction(overrides: Partial<AppleTransaction> = {}): AppleTransaction {
  return {
    bundleId: 'app.mitsuba',
    environment: 'Production',
    productId: 'premium_monthly',
    transactionId: '2000000111111111',
    originalTransactionId: '2000000111111111',
    expiresDate: Date.parse('2027-03-01T00:00:00Z'),
    ...overrides,
  };
}

export async function buildAppleProof(
  transaction = buildTransaction(),
  chain: CertificateChain = trustedChain,
): Promise<{ store: 'apple'; signedTransaction: string }> {
  return { store: 'apple', signedTransaction: await signPayload(chain, transaction) };
}

export async function buildAppleNotification(
  notificationType: string,
  transaction = buildTransaction(),
  chain: CertificateChain = trustedChain,
): Promise<{ signedPayload: string }> {
  const data = {
    bundleId: transaction.bundleId,
    signedTransactionInfo: await signPayload(chain, transaction),
  };
  return { signedPayload: await signPayload(chain, { notificationType, data }) };
}

async function isAuthorized(authorization = ''): Promise<boolean> {
  const token = await jwtVerify(authorization.replace('Bearer ', ''), appleApiKeys.publicKey, {
    algorithms: ['ES256'],
    typ: 'JWT',
    issuer: credentialVariables.APPLE_ISSUER_ID,
    audience: 'appstoreconnect-v1',
    requiredClaims: ['iat', 'exp'],
  }).catch(() => null);
  return (
    token?.protectedHeader.kid === credentialVariables.APPLE_KEY_ID && token.payload.bid === 'app.mitsuba'
  );
}

async function buildLastTransaction({ transaction, status = 1, ...renewal }: AppleRecord): Promise<object> {
  return {
    status,
    originalTransactionId: transaction.originalTransactionId,
    signedTransactionInfo: await signPayload(trustedChain, transaction),
    signedRenewalInfo: await signPayload(trustedChain, { environment: transaction.environment, ...renewal }),
  };
}

/** Serves the App Store Server API of both environments, under `/Production` and `/Sandbox`. */
export async function startFakeAppStore(): Promise<FakeAppStore> {
  const records = new Map<string, AppleRecord>();
  const router = Router();

  router.get('/:environment/inApps/v1/:resource/:transactionId', async (request, response) => {
    if (!(await isAuthorized(request.get('authorization')))) return response.sendStatus(401);
    const { environment, resource, transactionId } = request.params;
    const record = records.get(transactionId);
    if (record?.transaction.environment !== environment) {
      return response.status(404).json({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
    }
    if (resource === 'transactions') {
      return response.json({ signedTransactionInfo: await signPayload(trustedChain, record.transaction) });
    }
    const lastTransactions = [await buildLastTransaction(record)];
    return response.json({ environment, data: [{ subscriptionGroupIdentifier: '1', lastTransactions }] });
  });

  return {
    ...(await startFakeHttpServer(router)),
    setPurchase: (record) => records.set(record.transaction.originalTransactionId, record),
  };
}
