import type { recorder as english } from '../en/recorder';

export const recorder: typeof english = {};
