import type { Occurrence } from '@concierge/client';
import { BlockRow, Column, Group, StatusWord, Text, ValueRow } from '@concierge/ui';
import { useOccurrenceWords } from '../useOccurrenceWords';
import { SentPhotos } from './sentPhotos';

export function OccurrenceFacts({ occurrence }: { occurrence: Occurrence }) {
  const { t, dates, statusOf } = useOccurrenceWords();
  const { subject, body, type, created_at, replies, photos } = occurrence;
  return (
    <>
      <Group>
        <BlockRow>
          <Text kind="heading" role="heading" aria-level={2}>
            {subject}
          </Text>
          <Text>{body}</Text>
        </BlockRow>
        <ValueRow label={t('field.status')} value={<StatusWord {...statusOf(occurrence)} />} />
        <ValueRow label={t('field.type')} value={t(`type.${type}`)} />
        <ValueRow label={t('field.opened')} value={dates.instant(created_at)} />
      </Group>
      <Group title={t('replies.title')}>
        {replies.map((reply, index) => (
          <BlockRow key={index}>
            <Text>{reply.body}</Text>
            <Text kind="detail">{dates.instant(reply.created_at)}</Text>
          </BlockRow>
        ))}
        {replies.length === 0 && (
          <BlockRow>
            <Text color="muted">{t('replies.none')}</Text>
          </BlockRow>
        )}
      </Group>
      <Column gap="gap">
        <SentPhotos paths={photos} />
      </Column>
    </>
  );
}
