import { refreshLists, requestVehicleRemoval, useVehicle } from '@concierge/client';
import { useOnline } from '@concierge/device';
import { useStrings } from '@concierge/i18n';
import { links } from '@concierge/rules';
import { ConfirmButton, Detail, IconButton, Screen } from '@concierge/ui';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { router, useLocalSearchParams } from 'expo-router';
import { VehicleFacts } from '../components/vehicleFacts';
import { strings } from '../strings';

export function VehicleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const t = useStrings(strings);
  const online = useOnline();
  const query = useVehicle(id);
  const active = query.data?.status === 'active';
  const edit = () => router.navigate(links.editVehicle(id));
  return (
    <Screen
      title={query.data?.plate ?? t('one')}
      subtitle={query.data && t('one')}
      scroll={false}
      action={active && <IconButton icon={faPen} label={t('edit')} disabled={!online} onPress={edit} />}
    >
      <Detail query={query} gone={t('gone')}>
        {(vehicle) => (
          <>
            <VehicleFacts vehicle={vehicle} />
            {active && (
              <ConfirmButton
                label={t('removal.label')}
                question={{
                  title: t('removal.title', vehicle),
                  body: t('removal.body'),
                  action: t('removal.action'),
                }}
                onConfirm={() => requestVehicleRemoval(id).finally(() => refreshLists('/vehicles'))}
                done={t('removal.done')}
              />
            )}
          </>
        )}
      </Detail>
    </Screen>
  );
}
