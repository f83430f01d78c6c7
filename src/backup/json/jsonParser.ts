import isPlainObject from 'lodash/isPlainObject';
import mapValues from 'lodash/mapValues';

export type JsonParser = { pushText: (text: string) => void; finish: () => unknown };

/** The depth inside a member of the root object. */
const MEMBER_DEPTH = 2;

/**
 * Parses a JSON object piece by piece, because one JSON.parse call on 100 MB would block the
 * thread for seconds. The items of its array members go through JSON.parse as they arrive; the
 * remainder is parsed at the end. Both methods throw a SyntaxError on malformed text.
 */
export function createJsonParser(): JsonParser {
  const arrays: unknown[][] = [];
  /** The document so far, with each array member replaced by `[INDEX]`, its index in `arrays`. */
  let outline = '';
  let pendingText = '';
  let openArray: unknown[] | undefined;
  let depth = 0;
  let isInString = false;
  let isEscaped = false;

  function takePendingText(lastPiece: string): string {
    const text = pendingText + lastPiece;
    pendingText = '';
    return text;
  }

  function parseItems(array: unknown[], lastPiece: string): void {
    const items = JSON.parse(`[${takePendingText(lastPiece)}]`) as unknown[];
    items.forEach((item) => array.push(item));
  }

  /** Returns the index of the closing quote, or `text.length` if the string continues after it. */
  function skipString(text: string, startIndex: number): number {
    let fromIndex = isEscaped ? startIndex + 1 : startIndex;
    for (;;) {
      const quoteIndex = text.indexOf('"', fromIndex);
      const endIndex = quoteIndex < 0 ? text.length : quoteIndex;
      isEscaped = false;
      for (let index = endIndex - 1; index >= fromIndex && text[index] === '\\'; index -= 1) {
        isEscaped = !isEscaped;
      }
      isInString = quoteIndex < 0;
      if (isInString || !isEscaped) return endIndex;
      fromIndex = quoteIndex + 1;
    }
  }

  function pushText(text: string): void {
    if (text === '') return;
    let startIndex = 0;
    let lastSeparatorIndex = -1;
    for (let index = isInString ? skipString(text, 0) + 1 : 0; index < text.length; index += 1) {
      const character = text[index];
      if (character === '"') {
        index = skipString(text, index + 1);
      } else if (character === ',') {
        if (depth === MEMBER_DEPTH) lastSeparatorIndex = index;
      } else if (character === '{' || character === '[') {
        depth += 1;
        if (depth !== MEMBER_DEPTH || character !== '[') continue;
        outline += `${takePendingText(text.slice(startIndex, index))}[${arrays.length}`;
        openArray = [];
        arrays.push(openArray);
        startIndex = index + 1;
      } else if (character === '}' || character === ']') {
        depth -= 1;
        if (depth >= MEMBER_DEPTH || !openArray) continue;
        parseItems(openArray, text.slice(startIndex, index));
        openArray = undefined;
        startIndex = index;
      }
    }
    if (openArray && lastSeparatorIndex >= startIndex) {
      parseItems(openArray, text.slice(startIndex, lastSeparatorIndex));
      startIndex = lastSeparatorIndex + 1;
    }
    pendingText += text.slice(startIndex);
  }

  function finish(): unknown {
    const root: unknown = JSON.parse(outline + pendingText);
    if (!isPlainObject(root)) throw new SyntaxError('The root value is not an object');
    return mapValues(root as Record<string, unknown>, (member) =>
      Array.isArray(member) ? arrays[member[0]] : member,
    );
  }

  return { pushText, finish };
}
