import { useOccurrence } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { Detail, Screen } from '@concierge/ui';
import { useLocalSearchParams } from 'expo-router';
import { OccurrenceFacts } from '../components/occurrenceFacts';
import { strings } from '../strings';

export function OccurrenceScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const t = useStrings(strings);
  const query = useOccurrence(id);
  return (
    <Screen title={t('one')} scroll={false}>
      <Detail query={query}>{(occurrence) => <OccurrenceFacts occurrence={occurrence} />}</Detail>
    </Screen>
  );
}
