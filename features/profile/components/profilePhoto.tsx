import { refreshLists, usePhotos, useResident, useSetMyPhoto } from '@concierge/client';
import { formFile, useOnline } from '@concierge/device';
import { PhotoButtons } from '@concierge/forms';
import { useStrings } from '@concierge/i18n';
import { links } from '@concierge/rules';
import { Card, LoadingState, MediaRow, Photo, Text, toast } from '@concierge/ui';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { strings } from '../strings';

/** Who and where. A photo is saved as soon as it is picked. */
export function ProfilePhoto() {
  const t = useStrings(strings);
  const online = useOnline();
  const { name, unit, condominium, photo_url } = useResident();
  const [photo] = usePhotos(photo_url ? [photo_url] : []);
  const upload = useSetMyPhoto({
    mutation: {
      onSuccess: () => refreshLists('/me').then(() => toast.done(t('photo.saved'))),
      onError: toast.failed,
    },
  });
  const save = async ([uri]: string[]) => {
    const file = uri && (await formFile(uri));
    if (file) upload.mutate({ data: { photo: file } });
  };
  return (
    <Card gap="margin">
      <MediaRow
        media={
          <Photo
            round
            size={72}
            {...photo}
            icon={faUser}
            label={t(photo_url ? 'photo.yours' : 'photo.none')}
          />
        }
      >
        <Text kind="heading" maxFontSizeMultiplier={1.7}>
          {name}
        </Text>
        <Text kind="detail">{`${unit.label}\n${condominium.name}`}</Text>
      </MediaRow>
      {upload.isPending ? (
        <LoadingState small />
      ) : (
        online && <PhotoButtons link={links.profile} onPick={save} />
      )}
    </Card>
  );
}
