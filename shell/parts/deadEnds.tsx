import { common, useStrings } from '@concierge/i18n';
import { links } from '@concierge/rules';
import { ThemeRoot } from '@concierge/theme';
import { EmptyState, Screen } from '@concierge/ui';
import { faSignsPost } from '@fortawesome/free-solid-svg-icons/faSignsPost';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { type ErrorBoundaryProps, router } from 'expo-router';
import { strings } from './strings';

export function NotFoundScreen() {
  const t = useStrings(strings);
  return (
    <Screen>
      <EmptyState
        icon={faSignsPost}
        title={t('notFound.title')}
        body={t('notFound.body')}
        action={{ label: t('notFound.action'), onPress: () => router.replace(links.home) }}
      />
    </Screen>
  );
}

/** Takes the place of one screen that threw, so that the tabs and the Panic button stay within reach. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const t = useStrings(strings);
  const shared = useStrings(common);
  return (
    <Screen>
      <EmptyState
        icon={faTriangleExclamation}
        tone="warning"
        title={t('crash.title')}
        body={t('crash.body')}
        action={{ label: shared('retry'), onPress: retry }}
      />
    </Screen>
  );
}

/** Takes the place of the whole app, providers included. */
export function RootCrashScreen(props: ErrorBoundaryProps) {
  return (
    <ThemeRoot>
      <CrashScreen {...props} />
    </ThemeRoot>
  );
}
