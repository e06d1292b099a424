import { refreshLists, type VisitorInside } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { believableStayMs } from '@concierge/rules';
import { radius, space, useColors } from '@concierge/theme';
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

/** Who is inside at this moment. It stands above the date filter, which does not govern it. */
export function InsideNow({ inside, savedAt, onOpen }: InsideNowProps) {
  const t = useStrings(strings);
  const dates = useDates();
  const colors = useColors();
  const [listing, setListing] = useState(false);
  useRefreshAfterADay(inside);

  const [latest] = inside;
  const title = savedAt
    ? t('inside.then', { when: dates.instant(new Date(savedAt).toISOString()) })
    : t('inside.now');
  const since = ({ arrived_at }: VisitorInside) => {
    const [day, time] = [dates.dayOf(arrived_at), dates.time(arrived_at)];
    const when = day === dates.today ? time : `${dates.day(day, { short: true, year: false })}, ${time}`;
    return t('inside.since', { when });
  };
  const tone = latest && !savedAt ? 'good' : 'muted';
  const content = (
    <Row gap={10} accessible={!latest} role="group" aria-label={`${title}: ${inside.length}`}>
      <Column width={10} height={10} borderRadius="pill" backgroundColor={tone} />
      <Text kind="detail" flex={1} color="text">
        <Text kind="label" color={tone}>
          {title}:
        </Text>{' '}
        {!latest && t('inside.nobody')}
        {latest && inside.length === 1 && `${latest.name}, ${since(latest)}`}
        {latest &&
          inside.length > 1 &&
          t('inside.andOthers', { name: latest.name, count: inside.length - 1 })}
      </Text>
      {latest && <Icon icon={faChevronRight} size={13} color="muted" />}
    </Row>
  );
  const frame = {
    paddingVertical: space.inner + 1,
    paddingHorizontal: space.margin,
    borderRadius: radius.surface,
  };
  return (
    <>
      {latest ? (
        <Touchable
          aria-label={`${title}: ${inside.map(({ name }) => name).join(', ')}`}
          feedback="fill"
          onPress={() => (inside.length === 1 ? onOpen(latest.person_id) : setListing(true))}
          style={{ ...frame, backgroundColor: colors.card }}
        >
          {content}
        </Touchable>
      ) : (
        <Column {...frame} backgroundColor="card">
          {content}
        </Column>
      )}
      <Sheet title={title} open={listing && !!latest} onClose={() => setListing(false)}>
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
