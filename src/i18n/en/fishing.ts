export const fishing = {};
