export const m0013Batteries = ``;
