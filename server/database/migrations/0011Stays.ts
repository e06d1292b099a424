export const m0011Stays = ``;
