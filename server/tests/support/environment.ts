import { getRootFingerprint } from './certificates.js';
import { credentialVariables, trustedChain } from './credentials.js';

/** Returns production variables that point every store URL at the loopback fakes. */
export function buildEnvironment(urls: {
  database: string;
  appStore: string;
  googlePlay: string;
}): NodeJS.ProcessEnv {
  return {
    ...credentialVariables,
    DATABASE_URL: urls.database,
    APPLE_ROOT_FINGERPRINTS: getRootFingerprint(trustedChain),
    APPLE_PRODUCTION_API_URL: `${urls.appStore}/Production`,
    APPLE_SANDBOX_API_URL: `${urls.appStore}/Sandbox`,
    GOOGLE_API_URL: urls.googlePlay,
    GOOGLE_TOKEN_URL: `${urls.googlePlay}/oauth/token`,
    GOOGLE_JWKS_URL: `${urls.googlePlay}/oauth/certs`,
  };
}
