export const m0014People = ``;
