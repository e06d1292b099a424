import { usePhotos } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { Photo } from '@concierge/ui';
import { strings } from '../strings';

/** Each photo whole, or thumbnails of the given `size`. Those lie on a card that is a button, so they offer no retry. */
export function SentPhotos({ paths, size }: { paths: string[]; size?: number }) {
  const t = useStrings(strings);
  return usePhotos(paths).map(({ uri, retry }, index) => (
    <Photo
      key={paths[index]}
      uri={uri}
      retry={size ? undefined : retry}
      size={size}
      label={t('photos.one', { number: index + 1 })}
    />
  ));
}
