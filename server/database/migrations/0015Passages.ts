export const m0015Passages = ``;
