export const space = { tight: 4, gap: 8, inner: 12, margin: 16, section: 20 } as const;

export const radius = { control: 12, surface: 14, pill: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const touchTarget = 44;

/** The widest that the app grows in a browser window. */
export const columnWidth = 430;
