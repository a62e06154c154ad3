export const passage = {};
