import { isShared, useAccount, useResident } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { Column, IconButton, Sheet } from '@concierge/ui';
import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import { useState } from 'react';
import { strings } from '../strings';
import { UnitChoices } from './unitChoices';

export function SwitchUnit() {
  const t = useStrings(strings);
  const { residents } = useAccount();
  const { id } = useResident();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  if (residents.length < 2) return null;
  return (
    <>
      <IconButton icon={faRightLeft} label={t('units.switch')} onPress={() => setOpen(true)} />
      <Sheet title={t(isShared(residents) ? 'people.title' : 'units.title')} open={open} onClose={close}>
        <Column role="radiogroup">
          <UnitChoices currentId={id} onChosen={close} />
        </Column>
      </Sheet>
    </>
  );
}
