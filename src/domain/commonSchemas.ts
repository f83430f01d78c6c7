import { z } from 'zod';
import { LIMITS } from './limits';

/** IDs become parts of storage keys, so they contain no separator characters. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const nameSchema = z.string().min(1).max(LIMITS.nameLength);
export const noteSchema = z.string().max(LIMITS.noteLength);
export const dateTimeSchema = z.iso.datetime();

/** The impure inputs of a function that creates records. */
export type RecordContext = { createId: () => string; createdAt: string };
