interface Timed {
  minutes: number | null;
  minutes_in_range: number | null;
  over_24_hours: boolean;
}

/** A visit's part of the total time. Stays over 24 hours are totalled apart. */
export const countedMinutes = (visit: Timed) => (visit.over_24_hours ? null : visit.minutes_in_range);
export const longStayMinutes = (visit: Timed) => (visit.over_24_hours ? visit.minutes_in_range : null);

export const isCut = ({ minutes, minutes_in_range }: Timed) => minutes !== minutes_in_range;

export const sum = <Row>(rows: Row[], of: (row: Row) => number | boolean | null) =>
  rows.reduce((total, row) => total + Number(of(row)), 0);
