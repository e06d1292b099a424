import { useStrings } from '@concierge/i18n';
import { Column, IconButton, Row, Screen, Segments, usePeriod, useSettledText } from '@concierge/ui';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { IncidentsTab } from '../components/incidentsTab';
import { NameSearch } from '../components/nameSearch';
import { ShareReport } from '../components/shareReport';
import { VisitsTab } from '../components/visitsTab';
import { strings } from '../strings';
import { readView } from '../useVisitReport';

const tabs = ['visits', 'incidents'] as const;

function TabChoice({ tab }: { tab: (typeof tabs)[number] }) {
  const t = useStrings(strings);
  return (
    <Segments
      options={tabs.map((value) => ({ value, label: t(`tab.${value}`) }))}
      value={tab}
      onChange={(next) => router.setParams({ tab: next })}
    />
  );
}

export function ReportsScreen() {
  const t = useStrings(strings);
  const params = useLocalSearchParams<{ tab?: string; view?: string }>();
  const tab = params.tab === 'incidents' ? 'incidents' : 'visits';
  const view = readView(params.view);
  const control = usePeriod();
  // Not in the route, which a browser would keep in its history. Undefined while the search is closed.
  const [typed, setTyped] = useState<string>();
  const searching = typed !== undefined;
  const q = useSettledText(typed ?? '') || undefined;
  const fileView = view === 'to-check' ? 'visitors' : view;

  const actions = (
    <Row>
      {!searching && <IconButton icon={faMagnifyingGlass} label={t('search')} onPress={() => setTyped('')} />}
      <ShareReport period={control.period} q={q} view={fileView} subject={t(`view.${fileView}`)} />
    </Row>
  );
  return (
    <Screen title={t('title')} scroll={false} action={tab === 'visits' && actions}>
      <Column paddingHorizontal="margin" paddingBottom="tight">
        {searching ? <NameSearch text={typed} onChange={setTyped} /> : <TabChoice tab={tab} />}
      </Column>
      {tab === 'visits' ? (
        <VisitsTab
          control={control}
          q={q}
          view={view}
          searching={searching}
          onEndSearch={() => setTyped(undefined)}
        />
      ) : (
        <IncidentsTab control={control} />
      )}
    </Screen>
  );
}
