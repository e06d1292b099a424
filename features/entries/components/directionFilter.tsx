import { useLanguage, useStrings } from '@concierge/i18n';
import { type Direction, directionNames, directions } from '@concierge/rules';
import { Button, Chip, Select, Sheet } from '@concierge/ui';
import { useState } from 'react';
import { strings } from '../strings';

interface DirectionFilterProps {
  /** Undefined for both. */
  value?: Direction;
  onChange: (value?: Direction) => void;
}

/** The picker is a tall wheel on iOS, so it waits in a sheet. */
export function DirectionFilter({ value, onChange }: DirectionFilterProps) {
  const t = useStrings(strings);
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const options = directions.map((each) => ({ value: each, label: directionNames[each][language] }));
  return (
    <>
      <Chip
        opens
        selected={!!value}
        label={value ? directionNames[value][language] : t('direction')}
        onPress={() => setOpen(true)}
      />
      <Sheet holdsPicker title={t('direction')} open={open} onClose={close}>
        <Select<Direction | 'both'>
          label={t('direction')}
          options={[{ value: 'both', label: t('both') }, ...options]}
          value={value ?? 'both'}
          onChange={(picked) => onChange(picked === 'both' ? undefined : picked)}
        />
        <Button label={t('done')} onPress={close} />
      </Sheet>
    </>
  );
}
