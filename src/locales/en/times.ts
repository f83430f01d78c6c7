export const times = {};
