// docs/limits.md gives these figures too.

/** How many requests may do something at once. */
export interface Share {
  perCaller: number;
  inAll: number;
}

/**
 * A request holds a place from before its body is read until its reply has left, which bounds memory. It holds a turn
 * only while its handler runs, which bounds the use of the processor and the database. Lanes share neither.
 */
export const lanes = {
  urgent: { places: { perCaller: 16, inAll: Infinity }, turns: { perCaller: 1, inAll: 4 } },
  ordinary: { places: { perCaller: 16, inAll: Infinity }, turns: { perCaller: 4, inAll: 16 } },
  /** Residents' exports and large uploads. */
  files: { places: { perCaller: 4, inAll: 32 }, turns: { perCaller: 2, inAll: 4 } },
  /** Large bodies that come with a key. */
  batches: { places: { perCaller: 4, inAll: Infinity }, turns: { perCaller: 2, inAll: 4 } },
} satisfies Record<string, { places: Share; turns: Share }>;

export type LaneName = keyof typeof lanes;

export const limits = {
  /** Writing an export, loading a roster or decoding a photo. */
  heavyTurns: { perCaller: 1, inAll: 2 },
  /** In each lane. Past `inAll`, a caller that has a place free is still let in. */
  waiting: { perCaller: 1_000, inAll: 5_000 },
  /** The longest that other work pauses for one urgent request. */
  headStartMs: 50,
  /** A larger body needs a route that allows it, and goes in the lane of files or batches. */
  smallBodyBytes: 64 * 1024,
  /** How much of a connection is parsed at a time, and for how long in each turn of the event loop. */
  parsing: { sliceBytes: 2_048, msPerTurn: 1 },
  /** How long an upload or a download may stand still. */
  stalledMs: 30_000,
  /** Far more than the phones of one building's Wi-Fi open. */
  connectionsPerAddress: 10_000,
  /** An app sends a frame every 25 seconds. */
  frames: { atOnce: 100, perSecond: 10 },
};
