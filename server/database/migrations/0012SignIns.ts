export const m0012SignIns = ``;
