export const m0017Alarms = ``;
