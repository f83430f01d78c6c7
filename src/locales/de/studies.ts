import type { studies as english } from '../en/studies';

export const studies: typeof english = {};
