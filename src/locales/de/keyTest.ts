import type { keyTest as english } from '../en/keyTest';

export const keyTest: typeof english = {};
