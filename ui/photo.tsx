import { common, useStrings } from '@concierge/i18n';
import { photoSide } from '@concierge/rules';
import { type PhotoSource, type PickedPhoto, pickPhotos } from '@concierge/device';
import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from './banner';
import { Button } from './button';
import { Icon, type IconDefinition } from './icon';
import { Column, Row } from './layout';

interface PhotoProps {
  /** From the client's `usePhotos`, or a picked photo's. Without one the icon shows. */
  uri: string | undefined;
  /** The screen-reader name. */
  label: string;
  /** The side of a square that the photo fills. Without it the whole photo shows, as wide as there is room. */
  size?: number;
  round?: boolean;
  icon?: IconDefinition;
}

export function Photo({ uri, label, size, round, icon = faImage }: PhotoProps) {
  return (
    <Column
      accessible
      role="img"
      aria-label={label}
      width={size ?? '100%'}
      aspectRatio={1}
      borderRadius={round ? 'pill' : 'control'}
      backgroundColor="fill"
      alignItems="center"
      justifyContent="center"
      overflow="hidden"
    >
      {uri ? (
        <Image
          accessibilityLabel=""
          source={uri}
          contentFit={size ? 'cover' : 'contain'}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={icon} size={size ? size * 0.4 : 40} color="muted" />
      )}
    </Column>
  );
}

interface PhotoButtonsProps {
  /** How many may be picked at once. */
  most?: number;
  onPick: (photos: PickedPhoto[]) => void;
}

/** Camera and Gallery, and why the last choice could not be used. */
export function PhotoButtons({ most, onPick }: PhotoButtonsProps) {
  const t = useStrings(common);
  const [unreadable, setUnreadable] = useState(false);
  const pick = (source: PhotoSource) => {
    setUnreadable(false);
    pickPhotos(source, { side: photoSide, most }).then(
      (photos) => photos.length > 0 && onPick(photos),
      () => setUnreadable(true),
    );
  };
  return (
    <Column gap="gap">
      <Row gap="gap" flexWrap="wrap">
        {(['camera', 'gallery'] as const).map((source) => (
          <Column key={source} flexGrow={1}>
            <Button
              variant="secondary"
              icon={source === 'camera' ? faCamera : faImage}
              label={t(`photo.${source}`)}
              onPress={() => pick(source)}
            />
          </Column>
        ))}
      </Row>
      {unreadable && <Banner tone="danger" message={t('photo.unreadable')} />}
    </Column>
  );
}
