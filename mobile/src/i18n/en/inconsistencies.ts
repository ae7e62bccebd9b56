export const inconsistencies = {};
