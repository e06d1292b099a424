export const m0018Saves = ``;
