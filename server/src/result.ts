/** A refusal of caller input. `reason` is sent to the caller, so it never contains a proof or token. */
interface Rejection {
  ok: false;
  reason: string;
}

export type Result<Value> = { ok: true; value: Value } | Rejection;

export function createSuccess<Value>(value: Value): Result<Value> {
  return { ok: true, value };
}

export function createRejection(reason: string): Rejection {
  return { ok: false, reason };
}
