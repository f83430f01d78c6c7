/** Returns undefined for malformed JSON, which then fails the caller's schema. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
