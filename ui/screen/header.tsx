import { common, useStrings } from '@concierge/i18n';
import { goBack } from '@concierge/navigation';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import type { ReactNode } from 'react';
import { IconButton } from '../controls/button';
import { Column, Row } from '../base/layout';
import { Text } from '../base/text';
import { useShortScreen, useTextWidth } from '../base/screenSize';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** For a tab's first screen: a large title and no back button. */
  large?: boolean;
  /** At the right: usually an `IconButton`. */
  action?: ReactNode;
  onBack?: () => void;
}

/** About the width of one letter of a large title. */
const letterWidth = 18;

/** Drawn here, since the native header has large titles on iOS only. */
export function Header({ title, subtitle, large, action, onBack = goBack }: HeaderProps) {
  const t = useStrings(common);
  // A unit's number ends its name, so a long name is set smaller instead of being cut short.
  const fitsLarge = title.length * letterWidth < useTextWidth();
  const short = useShortScreen();
  const roomyTop = large ? 'margin' : 'inner';
  return (
    <Row
      minHeight={short ? 56 : 64}
      paddingLeft={large ? 'margin' : 'tight'}
      paddingRight="inner"
      paddingTop={short ? 'tight' : roomyTop}
      paddingBottom="gap"
    >
      {!large && <IconButton bare icon={faChevronLeft} label={t('back')} onPress={onBack} />}
      <Column flex={1} paddingRight="gap">
        <Text
          kind={large && fitsLarge ? 'largeTitle' : 'heading'}
          role="heading"
          aria-level={1}
          numberOfLines={large ? 3 : 2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text kind="detail" numberOfLines={large ? 1 : 2} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </Column>
      {action}
    </Row>
  );
}
