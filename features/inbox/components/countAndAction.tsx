import { useStrings } from '@concierge/i18n';
import { Row, Text, Touchable } from '@concierge/ui';
import { strings } from '../strings';

interface CountAndActionProps {
  count: number;
  action: string;
  onPress: () => void;
  disabled?: boolean;
}

/** How many alerts are unread, and one thing to do about them. */
export function CountAndAction({ count, action, onPress, disabled }: CountAndActionProps) {
  const t = useStrings(strings);
  return (
    <Row
      flexWrap="wrap"
      justifyContent="space-between"
      columnGap="margin"
      paddingHorizontal="tight"
      marginVertical={-6}
    >
      <Text kind="label" color="muted">
        {t('unread', { count })}
      </Text>
      <Touchable disabled={disabled} onPress={() => onPress()} style={{ flexShrink: 1 }}>
        <Text kind="label" color={disabled ? 'muted' : 'accent'}>
          {action}
        </Text>
      </Touchable>
    </Row>
  );
}
