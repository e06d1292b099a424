import { useListVisitorsInfinite } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { links, type VisitorStatus, visitorStatuses } from '@concierge/rules';
import { AddButton, Chip, ChipRow, List, Screen, useAddAction } from '@concierge/ui';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { useState } from 'react';
import { VisitorCard } from '../components/visitorCard';
import { strings } from '../strings';

/** Opens on the visitors who can get in, since past visitors soon outnumber them. */
export function VisitorsScreen() {
  const t = useStrings(strings);
  const add = useAddAction(t('add'), links.newVisitor);
  const [status, setStatus] = useState<VisitorStatus>('active');
  const query = useListVisitorsInfinite({ status });
  return (
    <Screen title={t('title')} scroll={false} action={<AddButton {...add} />}>
      <List
        query={query}
        keyOf={({ id }) => id}
        renderItem={(visitor) => <VisitorCard visitor={visitor} />}
        header={
          <ChipRow>
            {visitorStatuses.map((choice) => (
              <Chip
                key={choice}
                label={t(`filter.${choice}`)}
                selected={choice === status}
                onPress={() => setStatus(choice)}
              />
            ))}
          </ChipRow>
        }
        empty={{
          icon: faUserGroup,
          title: t(`empty.${status}`),
          ...(status === 'active' && { body: t('empty.body'), action: add }),
        }}
      />
    </Screen>
  );
}
