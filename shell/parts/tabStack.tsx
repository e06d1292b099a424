import { Accent } from '@concierge/theme';
import { useFeatures } from '@concierge/ui';
import { Stack } from 'expo-router';

/** One tab's stack. A screen takes the accent of the feature that its route starts with. */
export function TabStack() {
  const features = useFeatures();
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => {
        const owner = features.find(({ name }) => name === route.name.split('/')[0]);
        return <Accent name={owner?.accent ?? 'purple'}>{children}</Accent>;
      }}
    />
  );
}
