import { isEnabled, isShared, useAccount } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { useSession } from '@concierge/state';
import { ChoiceRow, Group, LinkRow, ValueRow } from '@concierge/ui';
import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { strings } from '../strings';

/** The account's units. With `currentId` they are options with one ticked; without, ways in. */
export function UnitChoices({ currentId, onChosen }: { currentId?: string; onChosen?: () => void }) {
  const t = useStrings(strings);
  const { residents } = useAccount();
  const chooseResident = useSession((session) => session.chooseResident);
  return (
    <Group>
      {residents.map((resident) => {
        const { id, name, unit, condominium } = resident;
        const row = isShared(residents)
          ? { icon: faUser, label: name, detail: `${unit.label}\n${condominium.name}` }
          : { icon: faBuilding, label: unit.label, detail: `${condominium.name}\n${name}` };
        const choose = () => {
          chooseResident(id);
          onChosen?.();
        };
        if (!isEnabled(resident))
          return <ValueRow key={id} {...row} value={t('units.notEnabled')} color="warning" />;
        if (!currentId) return <LinkRow key={id} {...row} onPress={choose} />;
        return <ChoiceRow key={id} {...row} chosen={id === currentId} onPress={choose} />;
      })}
    </Group>
  );
}
