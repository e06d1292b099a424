import { createPass, useListCommonAreas, type Visitor } from '@concierge/client';
import { useOnline } from '@concierge/device';
import { useStrings } from '@concierge/i18n';
import { mainEntrance } from '@concierge/rules';
import {
  Banner,
  Button,
  Column,
  explainFailure,
  FieldFrame,
  Select,
  Sheet,
  useShortScreen,
} from '@concierge/ui';
import { faQrcode } from '@fortawesome/free-solid-svg-icons/faQrcode';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { strings } from '../strings';
import { PassCode } from './passCode';

/** Shows the resident's pass for the main entrance, or for the area that is then picked. */
export function SendQr({ visitor }: { visitor: Visitor }) {
  const t = useStrings(strings);
  const online = useOnline();
  const isShort = useShortScreen();
  const [open, setOpen] = useState(false);
  const areas = useListCommonAreas({ limit: 200 }).data?.items ?? [];
  const pass = useMutation({
    mutationFn: (area: string) => createPass(visitor.id, { area }),
  });
  const chosenArea = pass.variables ?? mainEntrance;

  const show = () => {
    setOpen(true);
    pass.mutate(mainEntrance);
  };
  const options = [
    { value: mainEntrance, label: t('qr.mainEntrance') },
    ...areas
      .map(({ id, name }) => ({ value: id, label: name }))
      .sort((a, b) => a.label.localeCompare(b.label)),
  ];

  return (
    <>
      <Button icon={faQrcode} label={t('qr.send')} disabled={!online} onPress={show} />
      <Sheet holdsPicker title={t('qr.title')} open={open} onClose={() => setOpen(false)}>
        {/* On the smallest phones the area goes last, so that the button stays in view. */}
        <Column gap="margin" flexDirection={isShort ? 'column-reverse' : 'column'}>
          {areas.length > 0 && (
            <FieldFrame label={t('qr.area')}>
              <Select
                label={t('qr.area')}
                options={options}
                value={chosenArea}
                onChange={(area) => pass.mutate(area)}
              />
            </FieldFrame>
          )}
          {pass.error ? (
            <Banner tone="danger" message={explainFailure(pass.error)} />
          ) : (
            <PassCode visitor={visitor} pass={pass.data} onRenew={() => pass.mutate(chosenArea)} />
          )}
        </Column>
      </Sheet>
    </>
  );
}
