export const keyTest = {};
