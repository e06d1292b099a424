import { common, useStrings } from '@concierge/i18n';
import { Linking } from 'react-native';
import { Text } from '../base/text';
import { toast } from '../feedback/toast';
import { Touchable } from '../base/touchable';

/** Opens the provider's privacy policy in the browser. Draws nothing without one. */
export function PrivacyLink({ url }: { url: string | undefined }) {
  const t = useStrings(common);
  if (!url) return null;
  return (
    <Touchable role="link" onPress={() => Linking.openURL(url).catch(toast.failed)}>
      <Text kind="label" color="accent" textAlign="center" textDecorationLine="underline">
        {t('privacyPolicy')}
      </Text>
    </Touchable>
  );
}
