import { SignJWT } from 'jose';
import { z } from 'zod';
import type { ProductionConfig } from '../../config.js';
import { parseStoreResponse, requestStore } from '../store-http.js';

const EXPIRY_MARGIN_SECONDS = 60;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

interface AccessTokenProvider {
  getAccessToken(): Promise<string>;
  /** Makes the next `getAccessToken` request a new token. */
  discardAccessToken(): void;
}

/** Obtains OAuth 2.0 access tokens for the service account, and reuses each until shortly before it expires. */
export function createAccessTokenProvider(
  config: ProductionConfig,
  getCurrentTime: () => Date,
): AccessTokenProvider {
  let cachedToken: { value: string; refreshAtMs: number } | null = null;
  let pendingRequest: Promise<string> | null = null;

  async function requestAccessToken(): Promise<string> {
    const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(config.GOOGLE_SERVICE_ACCOUNT_EMAIL)
      .setAudience(config.GOOGLE_TOKEN_URL)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(config.GOOGLE_PRIVATE_KEY);
    const response = await requestStore('Google OAuth token request', config.GOOGLE_TOKEN_URL, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
      timeoutMs: config.STORE_TIMEOUT_MS,
    });
    const token = parseStoreResponse(response, tokenResponseSchema);
    const refreshAtMs = getCurrentTime().getTime() + (token.expires_in - EXPIRY_MARGIN_SECONDS) * 1000;
    cachedToken = { value: token.access_token, refreshAtMs };
    return token.access_token;
  }

  return {
    async getAccessToken(): Promise<string> {
      if (cachedToken && getCurrentTime().getTime() < cachedToken.refreshAtMs) return cachedToken.value;
      pendingRequest ??= requestAccessToken().finally(() => {
        pendingRequest = null;
      });
      return pendingRequest;
    },

    discardAccessToken(): void {
      cachedToken = null;
    },
  };
}
