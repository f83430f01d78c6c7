const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;

/** Removes zero-width spaces and outer whitespace, and turns each run of tabs into one space. */
export function normalizeStepName(text: string): string {
  return text
    .replace(/\u200B/g, '')
    .replace(/\t+/g, ' ')
    .trim();
}

export function hasLineBreak(text: string): boolean {
  return LINE_BREAK.test(text);
}

export function splitLines(text: string): string[] {
  return text.split(LINE_BREAK);
}

/** Returns one step name for each line of `text` that is not blank. */
export function splitStepText(text: string): string[] {
  return splitLines(text)
    .map(normalizeStepName)
    .filter((name) => name !== '');
}
