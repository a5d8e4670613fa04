import type { Response } from 'supertest';
import type { ErrorBody } from '../../src/api/schemas.js';

/** Returns the status and error code, such as `422 proof_rejected`. */
export function describeError({ status, body }: Response): string {
  return `${status} ${(body as Partial<ErrorBody>).error?.code}`;
}
