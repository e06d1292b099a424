import { useListVisitorsInfinite } from '@concierge/client';
import { useOnline } from '@concierge/device';
import { useStrings } from '@concierge/i18n';
import { links, type VisitorStatus, visitorStatuses } from '@concierge/rules';
import { Button, Chip, ChipRow, List, Screen } from '@concierge/ui';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { router } from 'expo-router';
import { useState } from 'react';
import { VisitorCard } from '../components/visitorCard';
import { strings } from '../strings';

export function VisitorsScreen() {
  const t = useStrings(strings);
  const online = useOnline();
  const [status, setStatus] = useState<VisitorStatus>();
  const query = useListVisitorsInfinite({ status });
  return (
    <Screen
      title={t('title')}
      scroll={false}
      footer={
        <Button
          icon={faPlus}
          label={t('add')}
          disabled={!online}
          onPress={() => router.push(links.newVisitor)}
        />
      }
    >
      <List
        query={query}
        keyOf={({ id }) => id}
        renderItem={(visitor) => <VisitorCard visitor={visitor} />}
        header={
          <ChipRow onClear={status && (() => setStatus(undefined))}>
            {visitorStatuses.map((choice) => (
              <Chip
                key={choice}
                label={t(`filter.${choice}`)}
                selected={choice === status}
                onPress={() => setStatus(choice === status ? undefined : choice)}
              />
            ))}
          </ChipRow>
        }
        empty={{
          icon: faUserGroup,
          title: t(status ? 'empty.filtered' : 'empty.title'),
          body: t('empty.body'),
        }}
      />
    </Screen>
  );
}
