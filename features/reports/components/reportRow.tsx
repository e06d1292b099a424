import { radius, space, useColors } from '@concierge/theme';
import { Column, type Status, Text, Touchable } from '@concierge/ui';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

interface ReportRowProps extends PropsWithChildren {
  title: string;
  /** Opposite the title: a length of time. */
  value?: string;
  detail: string;
  /** Ends the second line. */
  status?: Status;
  onPress?: () => void;
}

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.gap,
  },
});

const frame = { paddingVertical: 10, paddingHorizontal: space.margin, borderRadius: radius.surface };

/** A card of two lines, tighter than `AgendaCard` so that several show under a report's totals. */
export function ReportRow({ title, value, detail, status, onPress, children }: ReportRowProps) {
  const style = { ...frame, backgroundColor: useColors().card };
  const content = (
    <>
      <View style={styles.titleLine}>
        <Text kind="title">{title}</Text>
        {!!value && <Text kind="label">{value}</Text>}
      </View>
      {!!detail && (
        <Text kind="detail">
          {status ? `${detail} · ` : detail}
          {status && (
            <Text kind="label" color={status.tone}>
              {status.label}
            </Text>
          )}
        </Text>
      )}
      {children}
    </>
  );
  if (!onPress) return <Column style={style}>{content}</Column>;
  return (
    <Touchable feedback="fill" onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}
