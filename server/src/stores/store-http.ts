import type { z } from 'zod';
import { StoreUnavailableError } from '../errors.js';
import { parseJson } from '../json.js';

export interface StoreResponse {
  /** Names the call in error messages, in place of the URL, which contains the purchase identifier. */
  operation: string;
  status: number;
  /** `undefined` when the body is empty or not JSON. */
  body: unknown;
}

/** Throws `StoreUnavailableError` on a network failure, a redirect, or no complete response in `timeoutMs`. */
export async function requestStore(
  operation: string,
  url: string,
  { timeoutMs, ...init }: RequestInit & { timeoutMs: number },
): Promise<StoreResponse> {
  try {
    const response = await fetch(url, { ...init, redirect: 'error', signal: AbortSignal.timeout(timeoutMs) });
    return { operation, status: response.status, body: parseJson(await response.text()) };
  } catch (error) {
    throw new StoreUnavailableError(`${operation} failed`, { cause: error });
  }
}

export function createStatusError({ operation, status }: StoreResponse): StoreUnavailableError {
  return new StoreUnavailableError(`${operation} returned status ${status}`);
}

/** Returns the body of a 200 response that matches `schema`, and otherwise throws `StoreUnavailableError`. */
export function parseStoreResponse<Body>(response: StoreResponse, schema: z.ZodType<Body>): Body {
  if (response.status !== 200) throw createStatusError(response);
  const body = schema.safeParse(response.body);
  if (!body.success) {
    throw new StoreUnavailableError(`${response.operation} returned an unexpected body`, {
      cause: body.error,
    });
  }
  return body.data;
}
