import type { studyDetail as english } from '../en/studyDetail';

export const studyDetail: typeof english = {};
