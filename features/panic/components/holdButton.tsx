import { haptics, trackPlace } from '@concierge/device';
import { useStrings } from '@concierge/i18n';
import { panicHoldMs, panicLocationWaitMs } from '@concierge/rules';
import { useColors } from '@concierge/theme';
import { Column, Icon, Text, Touchable } from '@concierge/ui';
import { faHandPointer } from '@fortawesome/free-solid-svg-icons/faHandPointer';
import Svg, { Circle } from 'react-native-svg';
import { strings } from '../strings';
import { useHold } from '../useHold';

const ringWidth = 10;
const ringGap = 8;

interface HoldButtonProps {
  size: number;
  onHeld: () => void;
  /** A screen reader's double tap, which cannot be held. */
  onActivate: () => void;
}

/** The ring lies outside the button, where the thumb does not hide it. */
export function HoldButton({ size, onHeld, onActivate }: HoldButtonProps) {
  const t = useStrings(strings);
  const colors = useColors();
  const { heldMs, press, release } = useHold(onHeld);
  const radius = (size - ringWidth) / 2;
  const around = 2 * Math.PI * radius;
  const ring = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: ringWidth, fill: 'none' };
  const face = size - 2 * (ringWidth + ringGap);
  const small = face < 160;

  return (
    <Column width={size} height={size} alignItems="center" justifyContent="center">
      <Column aria-hidden position="absolute" top={0} left={0} rotate="-90deg">
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.fill} />
          {!!heldMs && (
            <Circle
              {...ring}
              stroke={colors.panic}
              strokeLinecap="round"
              strokeDasharray={[(around * heldMs) / panicHoldMs, around]}
            />
          )}
        </Svg>
      </Column>
      <Touchable
        aria-label={t('hold.label')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onActivate}
        onAccessibilityTap={onActivate}
        onPressIn={() => {
          press();
          // Starts looking for the position during the hold, to have it sooner.
          setTimeout(trackPlace().stop, panicHoldMs + panicLocationWaitMs);
        }}
        onPressOut={release}
        // The hold must survive a shaking hand. This handler also stops a browser's long-press menu from opening.
        onLongPress={haptics.tap}
        cancelable={false}
        blockNativeResponder
        pressRetentionOffset={80}
        feedback="shrink"
        style={{
          width: face,
          height: face,
          borderRadius: face / 2,
          alignItems: 'center',
          gap: small ? 0 : 8,
          padding: small ? 8 : 20,
          backgroundColor: colors.panic,
        }}
      >
        <Column height={40} justifyContent="center" pointerEvents="none">
          {heldMs === undefined ? (
            <Icon icon={faHandPointer} size={34} color="onPanic" />
          ) : (
            <Text kind="largeTitle" color="onPanic" maxFontSizeMultiplier={1} userSelect="none">
              {Math.max(1, Math.ceil((panicHoldMs - heldMs) / 1000))}
            </Text>
          )}
        </Column>
        <Text
          kind={small ? 'title' : 'heading'}
          color="onPanic"
          textAlign="center"
          maxFontSizeMultiplier={1.2}
          userSelect="none"
        >
          {t(heldMs === undefined ? 'hold.label' : 'hold.holding')}
        </Text>
      </Touchable>
    </Column>
  );
}
