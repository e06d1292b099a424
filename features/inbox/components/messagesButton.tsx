import { useStrings } from '@concierge/i18n';
import { links } from '@concierge/rules';
import { Icon, Row, Text, Touchable, useLargeText } from '@concierge/ui';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { router } from 'expo-router';
import { strings } from '../strings';

/** Tinted like a header's other buttons, since a grey pill would pass for one of the filters under it. */
export function MessagesButton() {
  const label = useStrings(strings)('messages');
  const largeText = useLargeText();
  return (
    <Touchable aria-label={label} onPress={() => router.push(links.messages)}>
      <Row
        gap="gap"
        minHeight={38}
        marginRight="tight"
        paddingHorizontal="inner"
        borderRadius="pill"
        backgroundColor="accentTint"
      >
        <Icon icon={faEnvelope} size={15} />
        {!largeText && (
          <Text kind="label" color="accent">
            {label}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}
