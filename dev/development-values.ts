export const DEVELOPMENT_SERVER_PORT = 3000;

/** Unlocks the sample and large datasets. */
export const SAMPLE_PASSCODE = '1234';
