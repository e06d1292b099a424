import { Providers } from '../parts/providers';
import { RootStack } from '../parts/rootStack';

export { RootCrashScreen as ErrorBoundary } from '../parts/deadEnds';

export default function RootLayout() {
  return (
    <Providers>
      <RootStack />
    </Providers>
  );
}
