/** Returns `undefined` for invalid JSON. A `SyntaxError` would quote the input, which may hold a token. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
