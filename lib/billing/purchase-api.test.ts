import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { createPurchaseApi, type PurchaseApi, type PurchaseProof } from './purchase-api';

const PROOF: PurchaseProof = { store: 'apple', signedTransaction: 'sample.signed.transaction' };
const CHECKED_AT = '2027-02-05T14:00:00.000Z';

let server: Server;

async function startServer(listener: RequestListener, timeoutMs?: number): Promise<PurchaseApi> {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createPurchaseApi(`http://127.0.0.1:${(server.address() as AddressInfo).port}`, timeoutMs);
}

function respondWith(status: number, body: unknown): RequestListener {
  return (_request, response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

it('posts the proof and nothing else', async () => {
  const requests: unknown[] = [];
  const api = await startServer(async (request, response) => {
    requests.push([request.method, request.url, await text(request)]);
    respondWith(200, { premium: false, checkedAt: CHECKED_AT })(request, response);
  });
  await api.verifyPurchase(PROOF);
  expect(requests).toEqual([
    ['POST', '/v1/purchases/verify', '{"store":"apple","signedTransaction":"sample.signed.transaction"}'],
  ]);
});

it.each([
  { premium: false, checkedAt: CHECKED_AT },
  { premium: true, productType: 'lifetime', checkedAt: CHECKED_AT },
  { premium: true, productType: 'annual', expiresAt: '2028-02-05T14:00:00.000Z', checkedAt: CHECKED_AT },
])('returns the entitlement %j', async (entitlement) => {
  const api = await startServer(respondWith(200, entitlement));
  expect(await api.verifyPurchase(PROOF)).toEqual(entitlement);
});

it.each([
  [400, 'invalid_request'],
  [413, 'payload_too_large'],
  [422, 'proof_rejected'],
])('treats %d %s as a rejected proof', async (status, code) => {
  const api = await startServer(respondWith(status, { error: { code, message: '' } }));
  expect(await api.verifyPurchase(PROOF)).toBeNull();
});

it.each([
  [429, { error: { code: 'rate_limited', message: '' } }],
  [503, { error: { code: 'store_unavailable', message: '' } }],
  [404, { error: { code: 'not_found', message: '' } }],
  [400, '<html>Bad request</html>'],
  [400, { error: 'Blocked by the proxy' }],
  [502, ''],
])('treats %d with the body %j as no answer', async (status, body) => {
  const api = await startServer(respondWith(status, body));
  await expect(api.verifyPurchase(PROOF)).rejects.toThrow(`failed with status ${status}`);
});

it.each([
  ['a sign-in page', '<html>Hotel Wi-Fi</html>', 'SyntaxError'],
  [
    'a subscription without expiresAt',
    { premium: true, productType: 'monthly', checkedAt: CHECKED_AT },
    'ZodError',
  ],
])('treats 200 with %s as no answer', async (_, body, errorName) => {
  const api = await startServer(respondWith(200, body));
  await expect(api.verifyPurchase(PROOF)).rejects.toMatchObject({ name: errorName });
});

it('aborts a request that the server never answers', async () => {
  const api = await startServer(() => undefined, 1);
  await expect(api.verifyPurchase(PROOF)).rejects.toMatchObject({ name: 'TimeoutError' });
});
