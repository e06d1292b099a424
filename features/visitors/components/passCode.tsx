import type { AccessPass, Visitor } from '@concierge/client';
import { shareFile } from '@concierge/device';
import {
  Banner,
  Button,
  Column,
  explainFailure,
  LoadingState,
  Text,
  useDates,
  useShortScreen,
} from '@concierge/ui';
import { faShareFromSquare } from '@fortawesome/free-solid-svg-icons/faShareFromSquare';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { Platform } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { useVisitorWords } from '../useVisitorWords';

// A pass is 29 modules wide, and readers need 4 blank ones around it.
const modules = 29 + 2 * 4;

/** The code, black on white in either theme, and the button that shares it. Until it comes, a space of its size. */
export function PassCode({ visitor, pass }: { visitor: Visitor; pass?: AccessPass }) {
  const { today, dayOf } = useDates();
  const { t, periodOf } = useVisitorWords();
  // Whole points a module keep it sharp. On the smallest phones one fewer leaves room for the button.
  const side = modules * (useShortScreen() ? 6 : 7);
  // A phone draws the picture at its screen's density by itself.
  const pictureSize = Platform.select({ web: { width: 3 * side, height: 3 * side } });
  const drawing = useRef<Svg>(null);
  const share = useMutation({
    async mutationFn() {
      const base64 = await new Promise<string>((resolve) => drawing.current?.toDataURL(resolve, pictureSize));
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      await shareFile({ name: `QR ${visitor.name.slice(0, 60)}.png`, mimeType: 'image/png', bytes });
    },
  });
  return (
    <>
      <Column gap="tight">
        <Column
          alignSelf="center"
          width={side}
          height={side}
          marginBottom="gap"
          borderRadius="surface"
          overflow="hidden"
          justifyContent="center"
        >
          {pass ? (
            <Column accessible role="img" aria-label={t('qr.picture', { name: visitor.name })}>
              <QRCode
                value={pass.code}
                size={side}
                quietZone={(4 * side) / 29}
                getRef={(svg) => (drawing.current = svg)}
              />
            </Column>
          ) : (
            <LoadingState small />
          )}
        </Column>
        <Text kind="title" textAlign="center" numberOfLines={3}>
          {visitor.name}
        </Text>
        <Text kind="detail" textAlign="center">
          {periodOf(visitor)} · {t(visitor.recurring ? 'qr.daily' : 'qr.once')}
        </Text>
      </Column>
      {pass?.used_at && dayOf(pass.used_at) === today && <Banner message={t('qr.usedToday')} />}
      {share.error && <Banner tone="danger" message={explainFailure(share.error)} />}
      <Button
        icon={faShareFromSquare}
        label={t('qr.share')}
        disabled={!pass}
        busy={share.isPending}
        onPress={share.mutate}
      />
    </>
  );
}
