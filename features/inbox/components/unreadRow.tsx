import { unitNameOf, useOwnRecords, useUnread } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { links } from '@concierge/rules';
import { radius, space, useColors } from '@concierge/theme';
import { Column, Row, Text, Touchable, useFeatureAlerts, useLargeText } from '@concierge/ui';
import { router } from 'expo-router';
import { ScrollView } from 'react-native';
import { resetInbox } from '../alertFilter';
import { strings } from '../strings';
import { useOpenAlert } from '../useOpenAlert';
import { AlertBadge } from './alertBadge';
import { CountAndAction } from './countAndAction';

/** Narrow enough that the next card shows its edge on the smallest phone. */
const cardWidth = 280;

function seeAll() {
  resetInbox();
  router.navigate(links.inbox);
}

/** Home's row of unread alerts, from each of the person's units, newest first. */
export function UnreadRow() {
  const t = useStrings(strings);
  const colors = useColors();
  const largeText = useLargeText();
  const open = useOpenAlert();
  const { units, here, total } = useUnread();
  const own = useOwnRecords();
  const withCard = useFeatureAlerts().flatMap(({ type, onHomeCard }) => (onHomeCard ? type : []));
  const cards = units
    .flatMap((unit) =>
      unit.alerts.map((alert) => ({ alert, otherUnit: unit !== here && unitNameOf(unit.resident, own) })),
    )
    .filter(({ alert, otherUnit }) => otherUnit || !withCard.includes(alert.type))
    .sort((a, b) => Date.parse(b.alert.created_at) - Date.parse(a.alert.created_at));
  if (total === 0) return null;

  return (
    <Column gap="tight" marginTop={-space.tight} marginBottom={cards.length > 0 ? 0 : -space.margin}>
      <CountAndAction count={total} action={t('seeAll')} onPress={seeAll} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -space.margin }}
        contentContainerStyle={{ flexGrow: 1, gap: space.gap, paddingHorizontal: space.margin }}
      >
        {cards.map(({ alert, otherUnit }) => (
          <Touchable
            key={alert.id}
            feedback="shrink"
            onPress={() => open(alert)}
            style={{
              width: cardWidth,
              flexGrow: 1,
              paddingVertical: space.inner,
              paddingHorizontal: space.margin,
              borderRadius: radius.surface,
              backgroundColor: colors.card,
            }}
          >
            <Row gap="inner">
              {!largeText && <AlertBadge type={alert.type} />}
              <Column flex={1} gap={2}>
                <Text kind="label">{alert.title}</Text>
                <Text kind="detail" numberOfLines={withCard.includes(alert.type) ? undefined : 2}>
                  {alert.body}
                </Text>
                {otherUnit && (
                  <Text kind="label" color="accent">
                    {otherUnit}
                  </Text>
                )}
              </Column>
            </Row>
          </Touchable>
        ))}
      </ScrollView>
    </Column>
  );
}
