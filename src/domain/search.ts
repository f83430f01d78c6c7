import deburr from 'lodash/deburr';

function normalizeText(text: string): string {
  return deburr(text).toLowerCase();
}

/** True if each word of `query` occurs in one of `texts`, ignoring case and diacritics. */
export function matchesQuery(texts: readonly (string | undefined)[], query: string): boolean {
  const searchedText = normalizeText(texts.join('\n'));
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}
