export const league = {};
