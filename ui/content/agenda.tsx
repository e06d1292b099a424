import { common, useStrings } from '@concierge/i18n';
import type { Day } from '@concierge/rules';
import { radius, space, type Tone, useColors } from '@concierge/theme';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { type PropsWithChildren, type ReactNode } from 'react';
import { useDates } from '../calendar/dates';
import { Icon } from '../base/icon';
import { Card, Column, Row } from '../base/layout';
import { Text } from '../base/text';
import { useLargeText } from '../base/screenSize';
import { Touchable } from '../base/touchable';

/** A quiet heading over a group or a run of cards. */
export function Subheading({ children }: { children: string }) {
  return (
    <Text kind="label" color="muted" role="heading" aria-level={2} paddingHorizontal="tight">
      {children}
    </Text>
  );
}

export function DayHeading({ day }: { day: Day }) {
  return <Subheading>{useDates().relativeDay(day)}</Subheading>;
}

export interface Status {
  label: string;
  tone: Tone;
}

export function StatusWord({ label, tone }: Status) {
  return (
    <Text kind="label" color={tone}>
      {label}
    </Text>
  );
}

interface AgendaCardProps extends PropsWithChildren {
  title: string;
  /** The grey second line. */
  detail?: string;
  /** Cuts the second line short after this many lines. */
  detailLines?: number;
  /** At the right. */
  time?: string;
  status?: Status;
  /** At the left: usually an `IconBadge`. */
  leading?: ReactNode;
  unread?: boolean;
  onPress?: () => void;
}

function TitleLine({ title, time, unread }: AgendaCardProps) {
  const t = useStrings(common);
  return (
    <Row columnGap="gap" alignItems="flex-start" flexWrap={useLargeText() ? 'wrap' : 'nowrap'}>
      <Text kind="title" flexGrow={1}>
        {title}
      </Text>
      <Row gap={6} minHeight={22} maxWidth="100%">
        {!!time && <Text kind="detail">{time}</Text>}
        {unread && (
          <Column
            accessible
            role="img"
            aria-label={t('unread')}
            width={10}
            height={10}
            borderRadius="pill"
            backgroundColor="accent"
          />
        )}
      </Row>
    </Row>
  );
}

/** The card of every list. Its children go under the status. */
export function AgendaCard(props: AgendaCardProps) {
  const { title, detail, detailLines, time, status, leading, unread, onPress, children } = props;
  const colors = useColors();
  const largeText = useLargeText();
  const content = (
    <Row gap="inner">
      {!!leading && !largeText && <Column alignSelf={time ? 'flex-start' : 'center'}>{leading}</Column>}
      <Column flex={1} gap={2}>
        {time || unread ? <TitleLine {...props} /> : <Text kind="title">{title}</Text>}
        {!!detail && (
          <Text kind="detail" numberOfLines={detailLines}>
            {detail}
          </Text>
        )}
        {status && <StatusWord {...status} />}
        {children}
      </Column>
      {onPress && !time && <Icon icon={faChevronRight} size={13} color="muted" />}
    </Row>
  );
  if (!onPress) return <Card>{content}</Card>;
  return (
    <Touchable
      feedback="fill"
      onPress={() => onPress()}
      style={{ backgroundColor: colors.card, borderRadius: radius.surface, padding: space.margin }}
    >
      {content}
    </Touchable>
  );
}
