import { useStrings } from '@concierge/i18n';
import { Column, Group, LinkRow } from '@concierge/ui';
import { strings } from '../strings';

/** Ends a report with the way to the gate's own records. */
export function EntriesLink({ detail, onPress }: { detail: string; onPress: () => void }) {
  const t = useStrings(strings);
  return (
    <Column paddingTop="inner">
      <Group>
        <LinkRow label={t('entries.label')} detail={detail} onPress={onPress} />
      </Group>
    </Column>
  );
}
