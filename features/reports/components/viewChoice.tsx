import { useStrings } from '@concierge/i18n';
import { Chip, Row } from '@concierge/ui';
import { router } from 'expo-router';
import { strings } from '../strings';
import type { ReportView } from '../useVisitReport';
import { TextLink } from './textLink';

export const showView = (view: ReportView) => router.setParams({ view });

function ViewChip({ view, chosen }: { view: ReportView; chosen: ReportView }) {
  const t = useStrings(strings);
  return <Chip label={t(`view.${view}`)} selected={view === chosen} onPress={() => showView(view)} />;
}

/** By visit or by visitor, and the way to Entries, since the end of a long list is far off. */
export function ViewChoice({ view, onEntries }: { view: ReportView; onEntries: () => void }) {
  const t = useStrings(strings);
  return (
    <Row columnGap="gap" flexWrap="wrap" marginTop={-4} marginBottom={-8}>
      <ViewChip view="visits" chosen={view} />
      <ViewChip view="visitors" chosen={view} />
      {view === 'to-check' ? (
        <ViewChip view={view} chosen={view} />
      ) : (
        <TextLink label={t('entries.short')} onPress={onEntries} />
      )}
    </Row>
  );
}
