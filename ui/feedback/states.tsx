import { common, useStrings } from '@concierge/i18n';
import { type Tone, useColors } from '@concierge/theme';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { ActivityIndicator } from 'react-native';
import { Button, type ButtonProps } from '../controls/button';
import { explainFailure } from './failure';
import { IconBadge, type IconDefinition } from '../base/icon';
import { Column } from '../base/layout';
import { Text } from '../base/text';
import { useLargeText, useShortScreen } from '../base/screenSize';

export interface EmptyStateProps {
  icon: IconDefinition;
  title: string;
  /** What to do next. */
  body?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, body, tone, action }: EmptyStateProps) {
  const short = useShortScreen();
  const largeText = useLargeText();
  return (
    <Column
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap="margin"
      paddingHorizontal={largeText ? 0 : 'margin'}
      paddingVertical={short ? 'margin' : 48}
    >
      <IconBadge icon={icon} size={short ? 48 : 64} tone={tone} />
      <Column gap={6} maxWidth="100%">
        <Text kind="heading" role="heading" aria-level={2} textAlign="center" maxFontSizeMultiplier={1.7}>
          {title}
        </Text>
        {!!body && (
          <Text color="muted" textAlign="center">
            {body}
          </Text>
        )}
      </Column>
      {action && <Button variant="secondary" {...action} />}
    </Column>
  );
}

export function ErrorState({
  error,
  offline,
  onRetry,
}: {
  error?: unknown;
  offline?: boolean;
  onRetry: () => void;
}) {
  const t = useStrings(common);
  const action = { label: t('retry'), onPress: onRetry };
  return offline ? (
    <EmptyState
      icon={faWifi}
      tone="muted"
      title={t('offline.title')}
      body={t('offline.body')}
      action={action}
    />
  ) : (
    <EmptyState
      icon={faTriangleExclamation}
      tone="warning"
      title={t('failure.title')}
      body={explainFailure(error)}
      action={action}
    />
  );
}

export function LoadingState({ small }: { small?: boolean }) {
  const t = useStrings(common);
  return (
    <Column flexGrow={1} justifyContent="center" padding={small ? 'margin' : 48}>
      <ActivityIndicator
        aria-label={t('loading')}
        size={small ? 'small' : 'large'}
        color={useColors().accent}
      />
    </Column>
  );
}
