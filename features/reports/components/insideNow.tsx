import { refreshLists, type VisitorInside } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { believableStayMs } from '@concierge/rules';
import { radius, space, type Tone, useColors } from '@concierge/theme';
import { Column, Group, Icon, LinkRow, Row, Sheet, Text, Touchable, useDates, useNow } from '@concierge/ui';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useEffect, useState } from 'react';
import { strings } from '../strings';

interface InsideNowProps {
  /** The last to arrive first. */
  inside: VisitorInside[];
  /** When the list was fetched, if it could not be fetched again since. */
  savedAt?: number;
  onOpen: (personId: string) => void;
}

/** A visit stops counting as inside after a day, and no gate event tells of that. */
function useRefreshAfterADay(inside: VisitorInside[]): void {
  const now = useNow();
  const isOverdue = inside.some(({ arrived_at }) => now - Date.parse(arrived_at) >= believableStayMs);
  useEffect(() => {
    if (isOverdue) void refreshLists('/visit-records');
  }, [isOverdue, now]);
}

const frame = {
  paddingVertical: space.inner + 1,
  paddingHorizontal: space.margin,
  borderRadius: radius.surface,
};

interface StripProps {
  title: string;
  text: string;
  tone?: Tone;
  onPress?: () => void;
}

function Strip({ title, text, tone = 'muted', onPress }: StripProps) {
  const style = { ...frame, backgroundColor: useColors().card };
  const content = (
    <Row gap={10}>
      <Column width={10} height={10} borderRadius="pill" backgroundColor={tone} />
      <Text kind="detail" flex={1} color="text">
        <Text kind="label" color={tone}>
          {title}:
        </Text>{' '}
        {text}
      </Text>
      {onPress && <Icon icon={faChevronRight} size={13} color="muted" />}
    </Row>
  );
  if (!onPress) return <Column style={style}>{content}</Column>;
  return (
    <Touchable feedback="fill" onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  );
}

/** Holds the strip's place while there is no report, so that the date filter stays under the finger. */
export function InsideUnknown({ loading }: { loading: boolean }) {
  const t = useStrings(strings);
  return <Strip title={t('inside.now')} text={loading ? '…' : t('inside.unknown')} />;
}

/** Who is inside at this moment. It stands above the date filter, which does not govern it. */
export function InsideNow({ inside, savedAt, onOpen }: InsideNowProps) {
  const t = useStrings(strings);
  const dates = useDates();
  const [listing, setListing] = useState(false);
  useRefreshAfterADay(inside);

  const [latest] = inside;
  if (!latest && listing) setListing(false);
  const title = savedAt
    ? t('inside.then', { when: dates.instant(new Date(savedAt).toISOString()) })
    : t('inside.now');
  const since = ({ arrived_at }: VisitorInside) => {
    const [day, time] = [dates.dayOf(arrived_at), dates.time(arrived_at)];
    const when = day === dates.today ? time : `${dates.day(day, { short: true, year: false })}, ${time}`;
    return t('inside.since', { when });
  };
  if (!latest) return <Strip title={title} text={t('inside.nobody')} />;

  const others = inside.length - 1;
  return (
    <>
      <Strip
        title={title}
        tone={savedAt ? 'muted' : 'good'}
        text={
          others
            ? t('inside.andOthers', { name: latest.name, count: others })
            : `${latest.name}, ${since(latest)}`
        }
        onPress={() => (others ? setListing(true) : onOpen(latest.person_id))}
      />
      <Sheet title={title} open={listing} onClose={() => setListing(false)}>
        <Group>
          {inside.map((person) => (
            <LinkRow
              key={person.person_id}
              label={person.name}
              value={since(person)}
              onPress={() => {
                setListing(false);
                onOpen(person.person_id);
              }}
            />
          ))}
        </Group>
      </Sheet>
    </>
  );
}
