import { type AccessPass, useGetPass, type Visitor } from '@concierge/client';
import { shareFile } from '@concierge/device';
import { useStrings } from '@concierge/i18n';
import { mainEntrance } from '@concierge/rules';
import {
  Banner,
  Button,
  Column,
  explainFailure,
  LoadingState,
  useDates,
  useShortScreen,
} from '@concierge/ui';
import { faShareFromSquare } from '@fortawesome/free-solid-svg-icons/faShareFromSquare';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { Platform } from 'react-native';
import type Svg from 'react-native-svg';
import { strings } from '../strings';
import { PassPicture, pictureSize } from './passPicture';

/** The time at which the code was used, while that keeps it from working. It follows the gate. */
function useUsedTime(visitor: Visitor, pass?: AccessPass) {
  const { today, dayOf, time } = useDates();
  const { data = pass } = useGetPass(pass?.id ?? '', {
    query: { enabled: !!pass, meta: { saved: false } },
  });
  const at = data?.used_at;
  return at && (!visitor.recurring || dayOf(at) === today) ? time(at) : undefined;
}

interface PassCodeProps {
  visitor: Visitor;
  pass?: AccessPass;
  onRenew: () => void;
}

/** The pass's picture and the button that shares it. Until it comes, a space of its size. */
export function PassCode({ visitor, pass, onRenew }: PassCodeProps) {
  const t = useStrings(strings);
  const size = pictureSize(useShortScreen());
  const { width, height } = size;
  const time = useUsedTime(visitor, pass);
  const isSpent = !!time && !visitor.recurring;
  const drawing = useRef<Svg>(null);
  const share = useMutation({
    async mutationFn() {
      // A phone draws the picture at its screen's density by itself.
      const pixels = Platform.select({ web: { width: 3 * width, height: 3 * height } });
      const base64 = await new Promise<string>((resolve) => drawing.current?.toDataURL(resolve, pixels));
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      await shareFile({ name: `QR ${visitor.name.slice(0, 60)}.png`, mimeType: 'image/png', bytes });
    },
  });
  return (
    <Column gap="inner">
      <Column
        alignSelf="center"
        width={width + 2}
        height={height + 2}
        borderWidth={1}
        borderColor="hairline"
        borderRadius="surface"
        overflow="hidden"
        justifyContent="center"
      >
        {pass ? (
          <Column
            accessible
            role="img"
            aria-label={t('qr.picture', { name: visitor.name })}
            opacity={isSpent ? 0.25 : 1}
          >
            <PassPicture
              ref={drawing}
              visitor={visitor}
              code={pass.code}
              area={pass.area === mainEntrance ? t('qr.mainEntrance') : pass.area}
              size={size}
            />
          </Column>
        ) : (
          <LoadingState small />
        )}
      </Column>
      {!!time && <Banner message={t(isSpent ? 'qr.spent' : 'qr.usedToday', { time })} />}
      {share.error && <Banner tone="danger" message={explainFailure(share.error)} />}
      {isSpent ? (
        <Button label={t('qr.renew')} onPress={onRenew} />
      ) : (
        <Button
          icon={faShareFromSquare}
          label={t('qr.share')}
          disabled={!pass}
          busy={share.isPending}
          onPress={share.mutate}
        />
      )}
    </Column>
  );
}
