import { common, useStrings } from '@concierge/i18n';
import type { Day } from '@concierge/rules';
import { space } from '@concierge/theme';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Calendar } from '../calendar/calendar';
import { useDates } from '../calendar/dates';
import { Icon } from '../base/icon';
import { Sheet } from '../dialogs/sheet';
import { Text } from '../base/text';
import { Touchable } from '../base/touchable';
import { FieldFrame, type FieldProps, useFieldStyle } from './fieldFrame';
import { useField } from './useField';

/** A field whose value is a `YYYY-MM-DD` day, picked on the calendar in a sheet. */
export function DateField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { min?: Day; max?: Day; onPicked?: (day: Day) => void },
) {
  const { control, name, label, hint, min, max, onPicked } = props;
  const t = useStrings(common);
  const dates = useDates();
  const { field, fieldState, locked } = useField({ control, name });
  const [open, setOpen] = useState(false);
  const { box } = useFieldStyle({ invalid: fieldState.invalid, focused: open });
  const day: Day | undefined = field.value || undefined;
  const text = day ? dates.day(day) : t('choose');
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Touchable
        aria-label={`${label}: ${text}`}
        disabled={locked}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={{ ...box, flexDirection: 'row', alignItems: 'center', gap: space.gap }}
      >
        <Text color={day ? 'text' : 'muted'} flex={1} paddingVertical="gap">
          {text}
        </Text>
        <Icon icon={faCalendarDay} size={16} />
      </Touchable>
      <Sheet title={label} open={open} onClose={() => setOpen(false)}>
        <Calendar
          steady
          selected={day}
          min={min}
          max={max}
          onPick={(picked) => {
            field.onChange(picked);
            onPicked?.(picked);
            setOpen(false);
          }}
        />
      </Sheet>
    </FieldFrame>
  );
}
