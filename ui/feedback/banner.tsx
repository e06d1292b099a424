import { common, useStrings } from '@concierge/i18n';
import type { Tone } from '@concierge/theme';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { IconButton } from '../controls/button';
import { Icon, type IconDefinition } from '../base/icon';
import { Row } from '../base/layout';
import { Text } from '../base/text';
import { useLargeText } from '../base/screenSize';
import { Touchable } from '../base/touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconDefinition;
  action?: { label: string; onPress: () => void };
  onClose?: () => void;
}

export function Banner({ message, tone = 'accent', icon, action, onClose }: BannerProps) {
  const t = useStrings(common);
  const grave = tone === 'danger' || tone === 'warning';
  const largeText = useLargeText();
  useEffect(() => {
    // iOS has no live regions.
    if (tone === 'danger' && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [tone, message]);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      columnGap={10}
      flexWrap={largeText ? 'wrap' : 'nowrap'}
      paddingLeft="inner"
      paddingRight={onClose ? 0 : 'inner'}
      borderRadius="control"
      backgroundColor={`${tone}Tint`}
    >
      {!largeText && !onClose && (
        <Icon icon={icon ?? (grave ? faCircleExclamation : faCircleInfo)} size={16} color={tone} />
      )}
      <Text kind="detail" color="text" flexGrow={1} paddingVertical="inner">
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={{ maxWidth: largeText ? '100%' : '40%' }}>
          <Text kind="label" textDecorationLine="underline" textAlign="center">
            {action.label}
          </Text>
        </Touchable>
      )}
      {onClose && <IconButton bare icon={faXmark} color="muted" label={t('close')} onPress={onClose} />}
    </Row>
  );
}
