import truncate from 'lodash/truncate';
import { LIMITS } from './limits';

/** Applies `formatCopyName` to `name`, which is shortened so that the result fits the limit. */
export function createCopyName(name: string, formatCopyName: (name: string) => string): string {
  const maxLength = LIMITS.nameLength - formatCopyName('').length;
  let shortName = name;
  // truncate counts symbols, so that it splits no emoji, whereas the limit counts code units.
  for (let length = maxLength; shortName.length > maxLength; length -= 1) {
    shortName = truncate(name, { length, omission: '…' });
  }
  return formatCopyName(shortName);
}
