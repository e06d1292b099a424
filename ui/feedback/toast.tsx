import { common, currentLanguage } from '@concierge/i18n';
import { toastLength } from '@concierge/rules';
import { fontFamilies, radius, useColors } from '@concierge/theme';
import { dismissAllAlerts, toast as show } from 'burnt';
import { Toaster } from 'burnt/web';
import { Alert, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { explainFailure } from './failure';

/** iOS cuts a title short. Every wording fits, but a long unit's name in one goes on to the second line. */
function linesOf(text: string) {
  if (Platform.OS !== 'ios' || text.length <= toastLength) return { title: text };
  const [title = text, ...places] = text.split(' · ');
  if (places.length > 0) return { title, message: places.join(' · ') };
  const cut = text.lastIndexOf(' ', toastLength);
  return cut < 0 ? { title: text } : { title: text.slice(0, cut), message: text.slice(cut + 1) };
}

export const toast = {
  done: (text: string) => void show({ ...linesOf(text), preset: 'done', haptic: 'success', duration: 3 }),
  /** News, as opposed to the outcome of something that the resident did. */
  notice: (text: string) => void show({ ...linesOf(text), preset: 'none', duration: 5 }),
  /** Takes what a request threw. A phone's toast is one line on iOS and two seconds on Android: too little for a reason. */
  failed(error: unknown) {
    const title = explainFailure(error);
    if (Platform.OS === 'web') show({ title, preset: 'error', duration: 5 });
    else Alert.alert(common[currentLanguage()]('failure.notDone'), title);
  },
  /** A phone's own toast cannot be withdrawn, and is gone within seconds. */
  clear() {
    if (Platform.OS === 'web') void dismissAllAlerts();
  },
};

/** The height of the tab bar and a form's footer. */
const barsHeight = 144;

/** Draws toasts in a browser; phones have their own. */
export function ToastHost() {
  const colors = useColors();
  const aboveFooter = { bottom: barsHeight + useSafeAreaInsets().bottom };
  return (
    <Toaster
      position="bottom-center"
      offset={aboveFooter}
      mobileOffset={aboveFooter}
      toastOptions={{
        style: {
          fontFamily: fontFamilies.regular,
          fontSize: 14,
          gap: 12,
          border: 'none',
          borderRadius: radius.control,
          background: colors.text,
          color: colors.card,
          pointerEvents: 'none',
        },
      }}
    />
  );
}
