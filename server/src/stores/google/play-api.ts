import { z } from 'zod';
import type { ProductionConfig } from '../../config.js';
import { createRejection, createSuccess, type Result } from '../../result.js';
import { createStatusError, parseStoreResponse, requestStore, type StoreResponse } from '../store-http.js';
import { createAccessTokenProvider } from './access-token.js';

const errorResponseSchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })).default([]) }),
});

/** Each `path` is relative to the app's `purchases/` resource. */
export interface PlayApi {
  /** The value is null for a token that expired too long ago to be queried (410). */
  fetchPurchase<Body>(path: string, schema: z.ZodType<Body>): Promise<Result<Body | null>>;
  acknowledgePurchase(path: string): Promise<void>;
}

/** A 400 or 404 is about the token only if Google sent it (not a proxy) and it knows the app. */
function isInvalidTokenResponse({ status, body }: StoreResponse): boolean {
  if (status !== 400 && status !== 404) return false;
  const parsed = errorResponseSchema.safeParse(body);
  return parsed.success && !parsed.data.error.errors.some(({ reason }) => reason === 'applicationNotFound');
}

export function createPlayApi(config: ProductionConfig, getCurrentTime: () => Date): PlayApi {
  const baseUrl = `${config.GOOGLE_API_URL}/androidpublisher/v3/applications/${config.APP_ID}/purchases`;
  const tokenProvider = createAccessTokenProvider(config, getCurrentTime);

  async function requestPlay(operation: string, path: string, init: RequestInit): Promise<StoreResponse> {
    const accessToken = await tokenProvider.getAccessToken();
    const response = await requestStore(operation, `${baseUrl}/${path}`, {
      ...init,
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
      timeoutMs: config.STORE_TIMEOUT_MS,
    });
    if (response.status === 401) tokenProvider.discardAccessToken();
    return response;
  }

  return {
    async fetchPurchase<Body>(path: string, schema: z.ZodType<Body>): Promise<Result<Body | null>> {
      const response = await requestPlay('Play purchase request', path, { method: 'GET' });
      if (response.status === 410) return createSuccess(null);
      if (isInvalidTokenResponse(response))
        return createRejection('Google Play does not recognize purchaseToken');
      return createSuccess(parseStoreResponse(response, schema));
    },

    async acknowledgePurchase(path): Promise<void> {
      const init = { method: 'POST', body: '{}' };
      const response = await requestPlay('Play acknowledge request', `${path}:acknowledge`, init);
      if (response.status >= 300) throw createStatusError(response);
    },
  };
}
