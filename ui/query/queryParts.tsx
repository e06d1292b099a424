import { useOnline } from '@concierge/device';
import { common, useStrings } from '@concierge/i18n';
import { useColors } from '@concierge/theme';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { Banner } from '../feedback/banner';
import { asFailure, explainFailure } from '../feedback/failure';
import { Column } from '../base/layout';
import { type QueryState, useQueryView } from './queryState';
import { strings } from './strings';

export function OfflineBanner() {
  return <Banner tone="muted" icon={faWifi} message={useStrings(common)('savedData.offline')} />;
}

/** Says that the data on screen is a saved copy, when it is. */
export function SavedDataBanner({ query }: { query: QueryState<unknown> }) {
  const t = useStrings(common);
  const own = useStrings(strings);
  const { data, offline } = useQueryView(query);
  if (data === undefined || !(offline || query.error)) return null;
  const hasReason = !['internal', 'unexpected', undefined].includes(asFailure(query.error).code);
  return (
    <Column paddingHorizontal="margin" paddingBottom="gap">
      {offline ? (
        <OfflineBanner />
      ) : (
        <Banner
          tone="warning"
          message={
            hasReason ? own('notRefreshed', { reason: explainFailure(query.error) }) : t('savedData.failed')
          }
          action={{ label: t('retry'), onPress: () => query.refetch() }}
        />
      )}
    </Column>
  );
}

/** Ends a list whose further rows cannot be fetched, so that its last row does not pass for the last there is. */
export function CutNotice({ count }: { count: number }) {
  return <Banner tone="muted" icon={faWifi} message={useStrings(strings)('cut', { count })} />;
}

/** A scroll view's `refreshControl`. It spins for a pull only, never for a refetch in the background. */
export function usePullToRefresh(refresh: () => Promise<unknown>) {
  const online = useOnline();
  const colors = useColors();
  const [pulled, setPulled] = useState(false);
  return (
    <RefreshControl
      refreshing={pulled && online}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      onRefresh={() => {
        setPulled(true);
        void refresh().finally(() => setPulled(false));
      }}
    />
  );
}
