import type { Occurrence } from '@concierge/client';
import { links } from '@concierge/rules';
import { AgendaCard, Row } from '@concierge/ui';
import { router } from 'expo-router';
import { useOccurrenceWords } from '../useOccurrenceWords';
import { SentPhotos } from './sentPhotos';

export function OccurrenceCard({ occurrence }: { occurrence: Occurrence }) {
  const { t, dates, statusOf } = useOccurrenceWords();
  const { id, subject, type, photos, created_at } = occurrence;
  return (
    <AgendaCard
      title={subject}
      detail={t(`type.${type}`)}
      time={dates.time(created_at)}
      status={statusOf(occurrence)}
      onPress={() => router.navigate(links.occurrence(id))}
    >
      {photos.length > 0 && (
        <Row gap="gap" paddingTop={6}>
          <SentPhotos paths={photos} size={56} />
        </Row>
      )}
    </AgendaCard>
  );
}
