import { useRemote } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { QueryFallback, Screen } from '@concierge/ui';
import { useLocalSearchParams } from 'expo-router';
import { NameForm } from '../components/nameForm';
import { strings } from '../strings';

export function NameRemoteScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const t = useStrings(strings);
  const query = useRemote(id);
  return query.data ? (
    <NameForm remote={query.data} />
  ) : (
    <Screen title={t('name.title')}>
      <QueryFallback query={query} gone={t('gone')} />
    </Screen>
  );
}
