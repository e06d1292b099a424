export const m0016Inbox = ``;
