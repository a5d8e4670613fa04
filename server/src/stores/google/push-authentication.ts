import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import type { ProductionConfig } from '../../config.js';
import { StoreUnavailableError } from '../../errors.js';
import { createRejection, createSuccess, type Result } from '../../result.js';

/** Verifies the OpenID Connect token of a Pub/Sub push request. */
type PushAuthenticator = (bearerToken: string) => Promise<Result<null>>;

export function createPushAuthenticator(config: ProductionConfig): PushAuthenticator {
  const getRemoteKey = createRemoteJWKSet(new URL(config.GOOGLE_JWKS_URL), {
    timeoutDuration: config.STORE_TIMEOUT_MS,
  });

  const getKey: JWTVerifyGetKey = async (header, token) => {
    try {
      return await getRemoteKey(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys)
        throw error;
      throw new StoreUnavailableError('Google JWKS request failed', { cause: error });
    }
  };

  return async (bearerToken) => {
    try {
      const { payload } = await jwtVerify(bearerToken, getKey, {
        algorithms: ['RS256'],
        issuer: ['https://accounts.google.com', 'accounts.google.com'],
        audience: config.GOOGLE_PUSH_AUDIENCE,
      });
      // Any Google service account can obtain a token for any audience.
      if (payload.email !== config.GOOGLE_PUSH_SERVICE_ACCOUNT_EMAIL || payload.email_verified !== true) {
        return createRejection('The bearer token is for another service account');
      }
      return createSuccess(null);
    } catch (error) {
      if (error instanceof errors.JOSEError)
        return createRejection(`The bearer token is invalid (${error.code})`);
      throw error;
    }
  };
}
