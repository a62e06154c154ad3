export const sailing = {};
