import { usePhotos } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { Photo } from '@concierge/ui';
import { strings } from '../strings';

/** Thumbnails of the given `size`, or else each photo whole. */
export function SentPhotos({ paths, size }: { paths: string[]; size?: number }) {
  const t = useStrings(strings);
  return usePhotos(paths).map((uri, index) => (
    <Photo key={paths[index]} uri={uri} size={size} label={t('photos.one', { number: index + 1 })} />
  ));
}
