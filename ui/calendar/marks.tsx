import { Column, Row } from '../base/layout';
import { Text } from '../base/text';

export const markLooks = {
  solid: { backgroundColor: 'accent' },
  tint: { backgroundColor: 'accentTint', borderColor: 'accent', borderWidth: 1.5 },
  warning: {
    backgroundColor: 'warningTint',
    borderColor: 'warning',
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
} as const;

export type MarkLook = keyof typeof markLooks;

export interface DayMark {
  look: MarkLook;
  /** What a screen reader says after the date. */
  label: string;
}

/** Explains the looks in use. Solid marks alone need no explaining. */
export function MarksLegend({ marks, names }: { marks: DayMark[]; names: Record<MarkLook, string> }) {
  const used = (Object.keys(markLooks) as MarkLook[]).filter((look) =>
    marks.some((mark) => mark.look === look),
  );
  if (used.every((look) => look === 'solid')) return null;
  return (
    <Row
      aria-hidden
      flexWrap="wrap"
      columnGap="margin"
      rowGap="tight"
      paddingHorizontal={10}
      paddingVertical="tight"
    >
      {used.map((look) => (
        <Row key={look} gap={6} flexShrink={1}>
          <Column width={14} height={14} borderRadius="pill" {...markLooks[look]} />
          <Text kind="caption">{names[look]}</Text>
        </Row>
      ))}
    </Row>
  );
}
