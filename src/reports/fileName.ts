import { format } from 'date-fns/format';

/** 50 characters of up to 4 bytes and the suffix stay within a file system's 255 bytes. */
const MAX_NAME_LENGTH = 50;

/** Keeps letters and digits of any script, so the name is valid on every system and in a URI. */
function sanitizeName(name: string): string {
  const words = name.normalize('NFC').match(/[\p{L}\p{M}\p{N}]+(?:-[\p{L}\p{M}\p{N}]+)*/gu) ?? [];
  return Array.from(words.join(' ')).slice(0, MAX_NAME_LENGTH).join('').trim();
}

/** Returns a file name without its extension, such as 'Press bearing - Revision 2 - 2027-01-11'. */
export function createBaseName(name: string, description: string, createdAt: string): string {
  return [sanitizeName(name), description, format(createdAt, 'yyyy-MM-dd')]
    .filter(Boolean)
    .join(' - ');
}
