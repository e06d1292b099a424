import { type ColorName, space, useColors } from '@concierge/theme';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {
  Children,
  createContext,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  use,
} from 'react';
import { Platform, StyleSheet, Switch, type ViewStyle } from 'react-native';
import { Subheading } from './agenda';
import { Icon, IconBadge, type IconDefinition } from '../base/icon';
import { Card, Column, Row } from '../base/layout';
import { useLargeText } from '../base/screenSize';
import { Text } from '../base/text';
import { Touchable } from '../base/touchable';

/** True where the ground is already a card, so that a group's rows line up with what is around them. */
export const OnCardContext = createContext(false);

/** Rows on one card, with hairlines between them. */
export function Group({ title, note, children }: PropsWithChildren<{ title?: string; note?: string }>) {
  const rows = Children.toArray(children).filter(isValidElement);
  const onCard = use(OnCardContext);
  return (
    <Column gap="gap">
      {!!title && <Subheading>{title}</Subheading>}
      <Card padding={0} overflow="hidden" marginHorizontal={onCard ? -space.margin : 0}>
        {rows.map((row, index) => (
          <Column key={row.key}>
            {index > 0 && (
              <Column height={StyleSheet.hairlineWidth} marginLeft="margin" backgroundColor="hairline" />
            )}
            {row}
          </Column>
        ))}
      </Card>
      {!!note && (
        <Text kind="detail" paddingHorizontal="tight">
          {note}
        </Text>
      )}
    </Column>
  );
}

const rowStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.inner,
  minHeight: 50,
  paddingHorizontal: space.margin,
  paddingVertical: 10,
} satisfies ViewStyle;

interface RowProps {
  label: string;
  /** A grey line under the label. */
  detail?: string | ReactElement;
  icon?: IconDefinition;
}

interface ValueProps extends RowProps {
  value?: ReactNode;
  color?: ColorName;
}

/** The value drops under the label when the two do not fit side by side. */
function RowContent({ label, detail, icon, value, color = 'muted' }: ValueProps) {
  const largeText = useLargeText();
  return (
    <>
      {icon && !largeText && <IconBadge icon={icon} size={32} />}
      <Row flex={1} flexWrap="wrap" justifyContent="space-between" columnGap="margin">
        <Column flexShrink={1}>
          <Text>{label}</Text>
          {typeof detail === 'object' ? detail : !!detail && <Text kind="detail">{detail}</Text>}
        </Column>
        {typeof value === 'object' ? value : <Text color={color}>{value}</Text>}
      </Row>
    </>
  );
}

export function ValueRow(props: ValueProps) {
  return (
    <Row {...rowStyle}>
      <RowContent {...props} />
    </Row>
  );
}

/** Anything else in a group: a gauge, a chart, a paragraph. */
export function BlockRow({ children }: PropsWithChildren) {
  return (
    <Column padding="margin" gap="gap">
      {children}
    </Column>
  );
}

export function LinkRow({
  onPress,
  disabled,
  ...content
}: ValueProps & { onPress: () => void; disabled?: boolean }) {
  return (
    <Touchable
      feedback="fill"
      onPress={() => onPress()}
      disabled={disabled}
      style={{ ...rowStyle, opacity: disabled ? 0.5 : 1 }}
    >
      <RowContent {...content} />
      <Icon icon={faChevronRight} size={13} color="muted" />
    </Touchable>
  );
}

/** One of several options, ticked when it is the chosen one. */
export function ChoiceRow({
  chosen,
  onPress,
  ...content
}: ValueProps & { chosen: boolean; onPress: () => void }) {
  return (
    <Touchable role="radio" aria-checked={chosen} feedback="fill" onPress={() => onPress()} style={rowStyle}>
      <RowContent {...content} />
      {chosen && <Icon icon={faCheck} size={16} />}
    </Touchable>
  );
}

export interface ToggleRowProps extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so the drawn one takes no touch, focus or name of its own. */
export function ToggleRow({ value, onChange, disabled, ...content }: ToggleRowProps) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      feedback="fill"
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={rowStyle}
    >
      <RowContent {...content} />
      <Column aria-hidden pointerEvents="none" {...Platform.select({ web: { inert: true } })}>
        <Switch
          value={value}
          disabled={disabled}
          trackColor={{ true: colors.accent, false: colors.hairline }}
          thumbColor={colors.onPanic}
          {...Platform.select({
            web: { activeThumbColor: colors.onPanic, style: { height: 26, width: 46 } },
          })}
        />
      </Column>
    </Touchable>
  );
}
