import type { VisitorInside } from '@concierge/client';
import { links } from '@concierge/rules';
import { radius, space, type Tone, touchTarget, useColors } from '@concierge/theme';
import { Column, Group, Icon, LinkRow, Row, Sheet, Text, Touchable } from '@concierge/ui';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { router } from 'expo-router';
import { useState } from 'react';
import { useInside } from '../useInside';
import { useVisitWords } from '../useVisitWords';

const frame = {
  minHeight: touchTarget,
  paddingVertical: space.inner,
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

// With no period, a statement opens on the month in which the last visit began.
const openStatement = ({ person_id }: VisitorInside) => router.navigate(links.visitorReport(person_id));

/** Who is inside at this moment. It stands above the date filter, which does not govern it. */
export function InsideNow() {
  const { t, today, timeOn } = useVisitWords();
  const { inside, failed, asOf } = useInside();
  const [listing, setListing] = useState(false);
  if (!inside) return <Strip title={t('inside.now')} text={failed ? t('inside.unknown') : '…'} />;

  const [latest] = inside;
  if (!latest && listing) setListing(false);
  const title = asOf ? t('inside.then', { when: timeOn(today, asOf) }) : t('inside.now');
  // After a long name, "since 17:36" moves to the next line in one piece.
  const since = ({ arrived_at }: VisitorInside) =>
    t('inside.since', { when: timeOn(today, arrived_at) }).replace(' ', '\u00a0');
  if (!latest) return <Strip title={title} text={t('inside.nobody')} />;

  const others = inside.length - 1;
  return (
    <>
      <Strip
        title={title}
        tone={asOf ? 'muted' : 'good'}
        text={
          others
            ? t('inside.andOthers', { name: latest.name, count: others })
            : `${latest.name}, ${since(latest)}`
        }
        onPress={() => (others ? setListing(true) : openStatement(latest))}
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
                openStatement(person);
              }}
            />
          ))}
        </Group>
      </Sheet>
    </>
  );
}
