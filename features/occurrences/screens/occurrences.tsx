import { useListOccurrencesInfinite } from '@concierge/client';
import { links } from '@concierge/rules';
import { AddButton, List, Screen, useAddAction } from '@concierge/ui';
import { faCommentDots } from '@fortawesome/free-solid-svg-icons/faCommentDots';
import { OccurrenceCard } from '../components/occurrenceCard';
import { useOccurrenceWords } from '../useOccurrenceWords';

export function OccurrencesScreen() {
  const { t, dates } = useOccurrenceWords();
  const query = useListOccurrencesInfinite();
  const add = useAddAction(t('add'), links.newOccurrence);
  return (
    <Screen title={t('title')} scroll={false} action={<AddButton {...add} />}>
      <List
        query={query}
        keyOf={({ id }) => id}
        dayOf={({ created_at }) => dates.dayOf(created_at)}
        renderItem={(occurrence) => <OccurrenceCard occurrence={occurrence} />}
        empty={{ icon: faCommentDots, title: t('empty.title'), body: t('empty.body'), action: add }}
      />
    </Screen>
  );
}
