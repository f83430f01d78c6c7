import truncate from 'lodash/truncate';

/** Stands for a figure that does not exist, such as the spread of one value. */
export const MISSING_VALUE = '–';

const MAX_INLINE_NAME_LENGTH = 40;

/** For a name inside a sentence or a subtitle, which has no line limit. */
export function shortenName(name: string): string {
  return truncate(name, { length: MAX_INLINE_NAME_LENGTH, omission: '…' });
}

/** Joins the non-empty facts with dots. */
export function joinFacts(facts: readonly (string | false | undefined)[]): string {
  return facts.filter(Boolean).join('\u00A0· ');
}
