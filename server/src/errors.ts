/** A store gave no usable answer, so the state of the purchase is unknown. */
export class StoreUnavailableError extends Error {}

export class DatabaseUnavailableError extends Error {}
