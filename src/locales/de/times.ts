import type { times as english } from '../en/times';

export const times: typeof english = {};
