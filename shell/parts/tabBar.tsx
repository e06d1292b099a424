import { useLiveUpdates, useResident, useUnread } from '@concierge/client';
import { SavedInbox } from '@concierge/features/inbox/components/savedInbox';
import { useAlertDelivery } from '@concierge/features/inbox/useAlertDelivery';
import { AlarmNotices } from '@concierge/features/panic/components/alarmNotices';
import { Situations } from '@concierge/features/panic/components/situations';
import { FailedSaves, useDraftChecks, useReturnToPhoto } from '@concierge/forms';
import { useStrings } from '@concierge/i18n';
import { Icon, type IconDefinition, ScreenNoticesContext, TimeZoneContext, useFeatures } from '@concierge/ui';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faInbox } from '@fortawesome/free-solid-svg-icons/faInbox';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { Tabs } from 'expo-router/js-tabs';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { strings } from './strings';
import { TabLabel } from './tabLabel';

// Off by default in a browser, which would leave the tabs behind within reach of the keyboard and screen readers.
if (Platform.OS === 'web') enableScreens();

const tab = (title: string, icon: IconDefinition, count = 0) => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarLabel: ({ focused }: { focused: boolean }) => (
    <TabLabel title={title} focused={focused} count={count} />
  ),
  tabBarIcon: ({ focused }: { focused: boolean }) => (
    <Icon icon={icon} size={21} color={focused ? 'accent' : 'muted'} />
  ),
});

function Navigator({ count }: { count: number }) {
  const t = useStrings(strings);
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: 56 + insets.bottom },
      }}
    >
      <Tabs.Screen name="(home)" options={tab(t('tabs.home'), faHouse)} />
      <Tabs.Screen
        name="(inbox)"
        options={{
          ...tab(t('tabs.inbox'), faInbox, count),
          ...(count > 0 && { tabBarAccessibilityLabel: t('tabs.inboxUnread', { count }) }),
        }}
      />
      <Tabs.Screen name="(profile)" options={tab(t('tabs.profile'), faUser)} />
    </Tabs>
  );
}

const notices = (
  <>
    <FailedSaves />
    <AlarmNotices />
  </>
);

export function TabBar() {
  const { id, condominium } = useResident();
  const { total } = useUnread();
  useLiveUpdates(useFeatures());
  useAlertDelivery();
  useDraftChecks();
  useReturnToPhoto(id);
  return (
    <TimeZoneContext value={condominium.time_zone}>
      <ScreenNoticesContext value={notices}>
        <Situations>
          <Navigator count={total} />
        </Situations>
      </ScreenNoticesContext>
      <SavedInbox />
    </TimeZoneContext>
  );
}
