import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { createCertificateChain } from './certificates.js';

// Every key is generated for the run and is valid only for the loopback fakes.
export const appleApiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
export const serviceAccountKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
export const pubSubKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
export const trustedChain = await createCertificateChain();

function exportPem(privateKey: KeyObject): string {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

export const credentialVariables = {
  APPLE_ISSUER_ID: 'test-issuer',
  APPLE_KEY_ID: 'TESTKEY',
  APPLE_PRIVATE_KEY: exportPem(appleApiKeys.privateKey),
  GOOGLE_SERVICE_ACCOUNT_EMAIL: 'verifier@example.com',
  GOOGLE_PRIVATE_KEY: exportPem(serviceAccountKeys.privateKey),
  GOOGLE_PUSH_AUDIENCE: 'https://api.example.com/v1/notifications/google',
  GOOGLE_PUSH_SERVICE_ACCOUNT_EMAIL: 'pubsub@example.com',
};
