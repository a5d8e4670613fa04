export const MIN_PASSCODE_LENGTH = 4;
export const MAX_PASSCODE_LENGTH = 6;

export function isValidPasscode(passcode: string): boolean {
  return (
    /^\d+$/.test(passcode) && passcode.length >= MIN_PASSCODE_LENGTH && passcode.length <= MAX_PASSCODE_LENGTH
  );
}
