import { savedInstead, useResident } from '@concierge/client';
import { formatMonth, links, wholeMonth } from '@concierge/rules';
import { Chip, DateFilter, List, Row, Screen, Text } from '@concierge/ui';
import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faUserClock } from '@fortawesome/free-solid-svg-icons/faUserClock';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ShareReport } from '../components/shareReport';
import { StatementCalendar } from '../components/statementCalendar';
import { StatementDay } from '../components/statementDay';
import { StatementTotals } from '../components/statementTotals';
import { TextLink } from '../components/textLink';
import { useStatement } from '../useStatement';
import { useVisitWords } from '../useVisitWords';

export function StatementScreen() {
  const words = useVisitWords();
  const { t, language } = words;
  const { id: visitor_id } = useLocalSearchParams<{ id: string }>();
  const { moved_in_on } = useResident();
  const { control, query, statement, period } = useStatement(visitor_id);
  const [showsCalendar, setShowsCalendar] = useState(false);
  const newestFirst = statement && [...statement.rows].reverse();
  const hasRows = !!statement && statement.rows.length > 0;
  const nearestVisit = statement?.earlier_visit_on ?? statement?.later_visit_on;

  const header = (
    <>
      <DateFilter
        control={control}
        shown={period}
        updating={query.isRefetching}
        historyFrom={statement?.history_from ?? moved_in_on}
        cutByHistory={statement?.cut_by_history}
        saved={savedInstead(query, '/visit-records/statement', { visitor_id })}
      />
      {statement && <StatementTotals statement={statement} />}
      {hasRows && (
        <Row flexWrap="wrap" marginBottom={-4}>
          <Chip
            icon={faCalendarDays}
            label={t('statement.calendar')}
            selected={showsCalendar}
            onPress={() => setShowsCalendar(!showsCalendar)}
          />
          <TextLink
            label={t('entries.short')}
            onPress={() => router.navigate(control.linkTo(links.entries, { visitor_id }))}
          />
        </Row>
      )}
      {hasRows && showsCalendar && <StatementCalendar statement={statement} />}
    </>
  );
  return (
    <Screen
      title={statement?.name ?? t('statement.title')}
      subtitle={statement && t('statement.title')}
      scroll={false}
      action={
        statement && (
          <ShareReport period={period} view="statement" visitorId={visitor_id} subject={statement.name} />
        )
      }
    >
      <List
        query={{ data: newestFirst, error: query.error, refetch: query.refetch }}
        header={header}
        tallHeader
        keyOf={({ date }) => date}
        renderItem={(day) => <StatementDay day={day} visitorId={visitor_id} words={words} />}
        empty={{
          icon: faUserClock,
          title: t('empty.statement'),
          action: nearestVisit
            ? {
                label: t('statement.showMonth', { month: formatMonth(nearestVisit, language) }),
                onPress: () => control.choose(wholeMonth(nearestVisit)),
              }
            : undefined,
        }}
        footer={
          hasRows && (
            <Text kind="caption" padding="tight">
              {t('statement.source')}
            </Text>
          )
        }
      />
    </Screen>
  );
}
