import { common, currentLanguage } from '@concierge/i18n';
import { Alert } from 'react-native';
import type { Question } from './question';

/** Asks in the system's dialog, and gives true when the resident goes ahead. */
export function confirm({ title, body, action, dismiss, destructive }: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const decline = () => resolve(false);
    Alert.alert(
      title,
      body,
      [
        { text: dismiss ?? common[currentLanguage()]('cancel'), style: 'cancel', onPress: decline },
        { text: action, style: destructive ? 'destructive' : 'default', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: decline },
    );
  });
}

/** Only a browser needs a place to draw the dialog. */
export function ConfirmHost() {
  return null;
}
