export const studyDetail = {};
