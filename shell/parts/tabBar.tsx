import { useResident } from '@concierge/client';
import { useAlertDelivery } from '@concierge/features/inbox/useAlertDelivery';
import { useUnread } from '@concierge/features/inbox/useUnread';
import { useStrings } from '@concierge/i18n';
import { fontFamilies, useColors } from '@concierge/theme';
import { Icon, type IconDefinition, TimeZoneContext } from '@concierge/ui';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faInbox } from '@fortawesome/free-solid-svg-icons/faInbox';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from './strings';

const tab = (title: string, icon: IconDefinition) => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused }: { focused: boolean }) => (
    <Icon icon={icon} size={21} color={focused ? 'accent' : 'muted'} />
  ),
});

export function TabBar() {
  const t = useStrings(strings);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { condominium } = useResident();
  const { total: count } = useUnread();
  useAlertDelivery();
  return (
    <TimeZoneContext value={condominium.time_zone}>
      <Tabs
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: colors.muted,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: { fontSize: 11, lineHeight: 15 },
          tabBarStyle: { height: 56 + insets.bottom },
        }}
      >
        <Tabs.Screen name="(home)" options={tab(t('tabs.home'), faHouse)} />
        <Tabs.Screen
          name="(inbox)"
          options={{
            ...tab(t('tabs.inbox'), faInbox),
            ...(count > 0 && {
              tabBarBadge: count > 99 ? '99+' : count,
              tabBarBadgeStyle: { color: colors.onAccent, fontFamily: fontFamilies.semibold, fontSize: 11 },
              tabBarAccessibilityLabel: t('tabs.inboxUnread', { count }),
            }),
          }}
        />
        <Tabs.Screen name="(profile)" options={tab(t('tabs.profile'), faUser)} />
      </Tabs>
    </TimeZoneContext>
  );
}
