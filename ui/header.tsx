import { common, useStrings } from '@concierge/i18n';
import { links } from '@concierge/rules';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** For a tab's first screen: a large title and no back button. */
  large?: boolean;
  /** At the right: usually an `IconButton`. */
  action?: ReactNode;
  onBack?: () => void;
}

/** Leaves the screen, for Home when nothing lies under it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(links.home);
}

/** Drawn here, since the native header has large titles on iOS only. */
export function Header({ title, subtitle, large, action, onBack = goBack }: HeaderProps) {
  const t = useStrings(common);
  return (
    <Row
      minHeight={56}
      paddingLeft={large ? 'margin' : 'tight'}
      paddingRight="inner"
      paddingTop={large ? 'margin' : 'tight'}
      paddingBottom={large ? 'gap' : 'tight'}
    >
      {!large && <IconButton bare icon={faChevronLeft} label={t('back')} onPress={onBack} />}
      <Column flex={1} paddingRight="gap">
        <Text
          kind={large ? 'largeTitle' : 'heading'}
          role="heading"
          aria-level={1}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text kind="detail" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {action}
    </Row>
  );
}
