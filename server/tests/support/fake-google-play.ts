import type { KeyObject } from 'node:crypto';
import { Router, urlencoded } from 'express';
import { type JWTPayload, jwtVerify, SignJWT } from 'jose';
import { credentialVariables, pubSubKeys, serviceAccountKeys } from './credentials.js';
import { type FakeHttpServer, startFakeHttpServer } from './fake-http-server.js';

export const PURCHASE_TOKEN = 'sampletoken.AO-J1Oy_sample';
const ACCESS_TOKEN = 'sample-access-token';
const INVALID_TOKEN_BODY = {
  error: { code: 400, message: 'Invalid Value', errors: [{ reason: 'invalid' }] },
};

interface PlaySubscription {
  subscriptionState: string;
  acknowledgementState: string;
  linkedPurchaseToken?: string;
  lineItems: { productId: string; expiryTime?: string }[];
}

interface PlayProduct {
  productId?: string;
  purchaseState: number;
  acknowledgementState: number;
}

export interface FakeGooglePlay extends FakeHttpServer {
  /** Adds or replaces a subscription: by default monthly, active and acknowledged. */
  setSubscription(overrides?: Partial<PlaySubscription>, purchaseToken?: string): void;
  /** Adds or replaces the lifetime purchase: by default purchased and acknowledged. */
  setProduct(overrides?: Partial<PlayProduct>): void;
}

export function buildGoogleProof(productId = 'premium_monthly', purchaseToken = PURCHASE_TOKEN): object {
  return { store: 'google', productId, purchaseToken };
}

export function buildPushBody(notification: object): object {
  const data = JSON.stringify({ version: '1.0', packageName: 'app.mitsuba', ...notification });
  return { message: { data: Buffer.from(data).toString('base64'), messageId: '1' }, subscription: 'sample' };
}

export function signPushToken(
  claims: JWTPayload = {},
  key: KeyObject = pubSubKeys.privateKey,
): Promise<string> {
  return new SignJWT({
    iss: 'https://accounts.google.com',
    aud: credentialVariables.GOOGLE_PUSH_AUDIENCE,
    email: credentialVariables.GOOGLE_PUSH_SERVICE_ACCOUNT_EMAIL,
    email_verified: true,
    exp: Math.floor(Date.now() / 1000) + 3600,
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256', kid: 'push-key' })
    .sign(key);
}

function createOAuthRouter(): Router {
  return Router()
    .get('/certs', (_request, response) => {
      response.json({ keys: [{ ...pubSubKeys.publicKey.export({ format: 'jwk' }), kid: 'push-key' }] });
    })
    .post('/token', urlencoded(), async (request, response) => {
      const form = request.body as { grant_type: string; assertion: string };
      const assertion = await jwtVerify(form.assertion, serviceAccountKeys.publicKey, {
        algorithms: ['RS256'],
        issuer: credentialVariables.GOOGLE_SERVICE_ACCOUNT_EMAIL,
        audience: `http://${request.host}${request.originalUrl}`,
        requiredClaims: ['iat', 'exp'],
      }).catch(() => null);
      const isValid =
        form.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
        assertion?.payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
      if (!isValid) return response.status(400).json({ error: 'invalid_grant' });
      return response.json({ access_token: ACCESS_TOKEN, expires_in: 3599, token_type: 'Bearer' });
    });
}

/** Serves the Play Developer API, and Google's token and key endpoints under `/oauth`. */
export async function startFakeGooglePlay(): Promise<FakeGooglePlay> {
  const subscriptions = new Map<string, PlaySubscription>();
  const products = new Map<string, PlayProduct>();

  const purchasesRouter = Router()
    .use((request, response, next) =>
      request.get('authorization') === `Bearer ${ACCESS_TOKEN}` ? next() : response.sendStatus(401),
    )
    .get('/subscriptionsv2/tokens/:token', ({ params }, response, next) =>
      subscriptions.has(params.token) ? response.json(subscriptions.get(params.token)) : next(),
    )
    .get('/products/premium_lifetime/tokens/:token', ({ params }, response, next) =>
      products.has(params.token) ? response.json(products.get(params.token)) : next(),
    )
    .post(/^\/subscriptions\/\w+\/tokens\/(.+):acknowledge$/, ({ params }, response, next) => {
      const subscription = subscriptions.get(String(params[0]));
      if (subscription?.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING') return next();
      subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      return response.sendStatus(204);
    })
    .post(/^\/products\/premium_lifetime\/tokens\/(.+):acknowledge$/, ({ params }, response, next) => {
      const product = products.get(String(params[0]));
      if (product?.acknowledgementState !== 0) return next();
      product.acknowledgementState = 1;
      return response.sendStatus(204);
    })
    .use((_request, response) => response.status(400).json(INVALID_TOKEN_BODY));

  const router = Router()
    .use('/oauth', createOAuthRouter())
    .use('/androidpublisher/v3/applications/app.mitsuba/purchases', purchasesRouter);

  return {
    ...(await startFakeHttpServer(router)),
    setSubscription: (overrides, purchaseToken = PURCHASE_TOKEN) =>
      subscriptions.set(purchaseToken, {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
        lineItems: [{ productId: 'premium_monthly', expiryTime: '2027-03-01T00:00:00Z' }],
        ...overrides,
      }),
    setProduct: (overrides) =>
      products.set(PURCHASE_TOKEN, { purchaseState: 0, acknowledgementState: 1, ...overrides }),
  };
}
