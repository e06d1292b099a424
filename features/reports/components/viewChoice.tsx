import { useStrings } from '@concierge/i18n';
import { Chip, Icon, Row, Text, Touchable } from '@concierge/ui';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { router } from 'expo-router';
import { strings } from '../strings';
import type { ReportView } from '../useVisitReport';

const views: ReportView[] = ['visits', 'visitors'];

/** By visit or by visitor, and the way to Entries, since the end of a long list is far off. */
export function ViewChoice({ view, onEntries }: { view: ReportView; onEntries: () => void }) {
  const t = useStrings(strings);
  return (
    <Row columnGap="gap" flexWrap="wrap" marginBottom={-4}>
      {views.map((each) => (
        <Chip
          key={each}
          label={t(`view.${each}`)}
          selected={each === view}
          onPress={() => router.setParams({ view: each })}
        />
      ))}
      <Touchable
        onPress={() => onEntries()}
        style={{ flexDirection: 'row', alignItems: 'center', gap: 4, marginLeft: 'auto' }}
      >
        <Text kind="label" color="accent">
          {t('entries.short')}
        </Text>
        <Icon icon={faChevronRight} size={11} />
      </Touchable>
    </Row>
  );
}
