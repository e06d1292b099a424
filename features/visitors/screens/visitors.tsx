import { useListVisitorsInfinite } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { links, type VisitorStatus, visitorStatuses } from '@concierge/rules';
import {
  AddButton,
  Chip,
  ChipRow,
  Column,
  List,
  Screen,
  SearchField,
  useAddAction,
  useSettledText,
} from '@concierge/ui';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { useState } from 'react';
import { VisitorCard } from '../components/visitorCard';
import { strings } from '../strings';
import { useExpiry } from '../useExpiry';

/** Opens on the visitors who can get in, since past visitors soon outnumber them. */
export function VisitorsScreen() {
  const t = useStrings(strings);
  const add = useAddAction(t('add'), links.newVisitor);
  const [status, setStatus] = useState<VisitorStatus>('active');
  const [typed, setTyped] = useState('');
  const q = useSettledText(typed);
  // A search covers every status: the resident may not know whether that pass has ended.
  const query = useListVisitorsInfinite(q ? { q } : { status }, { query: { meta: { saved: !q } } });
  useExpiry(query.data?.pages.flatMap(({ items }) => items) ?? []);
  return (
    <Screen title={t('title')} scroll={false} action={<AddButton {...add} />}>
      <Column paddingHorizontal="margin" paddingBottom="tight">
        <SearchField label={t('search')} value={typed} onChange={setTyped} />
      </Column>
      <List
        query={query}
        resetKey={q}
        keyOf={({ id }) => id}
        renderItem={(visitor) => <VisitorCard visitor={visitor} />}
        header={
          !q && (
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
          )
        }
        empty={{
          icon: faUserGroup,
          title: q ? t('empty.search', { text: q }) : t(`empty.${status}`),
          ...(!q && status === 'active' && { body: t('empty.body'), action: add }),
        }}
      />
    </Screen>
  );
}
