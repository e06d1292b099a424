import { Accent } from '@concierge/theme';
import { useFeatures } from '@concierge/ui';
import { Stack } from 'expo-router';
import { UnitBound } from './unitBound';

export const anchors = {
  home: { anchor: 'index' },
  inbox: { anchor: 'inbox' },
  profile: { anchor: 'profile' },
};

const isFirstScreen = (name: string) => Object.values(anchors).some(({ anchor }) => anchor === name);

/** One tab's stack. A screen takes the accent of the feature that its route starts with. */
export function TabStack() {
  const features = useFeatures();
  return (
    <Stack
      // From iOS 26 a drag anywhere goes back, which would end Panic's hold and a drag along a chart.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenLayout={({ route, children }) => {
        const owner = features.find(({ name }) => name === route.name.split('/')[0]);
        return (
          <Accent name={owner?.accent ?? 'purple'}>
            {isFirstScreen(route.name) ? children : <UnitBound>{children}</UnitBound>}
          </Accent>
        );
      }}
    />
  );
}
