import { useStrings } from '@concierge/i18n';
import { Column, Group, LinkRow } from '@concierge/ui';
import { strings } from '../strings';

interface EntriesLinksProps {
  /** How many people an operator let in by name alone. No total counts them. */
  nameOnly: number;
  onOpen: (narrowing?: { name_only: 'true' }) => void;
}

/** Ends a report with the way to the gate's own records. */
export function EntriesLinks({ nameOnly, onOpen }: EntriesLinksProps) {
  const t = useStrings(strings);
  return (
    <Column paddingTop="inner">
      <Group>
        {nameOnly > 0 && (
          <LinkRow
            label={t('entries.nameOnly', { count: nameOnly })}
            detail={t('entries.notCounted')}
            onPress={() => onOpen({ name_only: 'true' })}
          />
        )}
        <LinkRow label={t('entries.label')} detail={t('entries.detail')} onPress={onOpen} />
      </Group>
    </Column>
  );
}
