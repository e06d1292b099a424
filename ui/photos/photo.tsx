import { common, useStrings } from '@concierge/i18n';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { Icon, type IconDefinition } from '../base/icon';
import { Column } from '../base/layout';
import { Text } from '../base/text';
import { Touchable } from '../base/touchable';

interface PhotoProps {
  /** From the client's `usePhotos`, or a picked photo's. Without one the icon shows. */
  uri?: string;
  /** From `usePhotos`, when the photo failed to load. The photo is then a button. */
  retry?: () => void;
  /** The screen-reader name. */
  label: string;
  /** The side of a square that the photo fills. Without it the whole photo shows, as wide as there is room. */
  size?: number;
  round?: boolean;
  icon?: IconDefinition;
}

export function Photo({ uri, retry, label, size, round, icon = faImage }: PhotoProps) {
  const t = useStrings(common);
  const frame = {
    width: size ?? '100%',
    borderRadius: round ? 'pill' : 'control',
    backgroundColor: 'fill',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  } as const;

  if (retry)
    return (
      <Touchable aria-label={`${label}. ${t('photo.failed')} ${t('retry')}`} onPress={retry}>
        <Column {...frame} minHeight={size} gap="tight" padding={size ? 'tight' : 'section'}>
          <Icon icon={faRotateRight} size={18} />
          {!size && <Text kind="detail">{t('photo.failed')}</Text>}
          <Text kind={size ? 'caption' : 'label'} color="text" textAlign="center">
            {t('retry')}
          </Text>
        </Column>
      </Touchable>
    );

  return (
    <Column {...frame} aspectRatio={1} accessible role="img" aria-label={label}>
      {uri ? (
        <Image
          accessibilityLabel=""
          source={uri}
          contentFit={size ? 'cover' : 'contain'}
          cachePolicy="memory"
          // A picked photo may be transparent, and the server will put it on white.
          style={[StyleSheet.absoluteFill, !!size && { backgroundColor: 'white' }]}
        />
      ) : (
        <Icon icon={icon} size={size ? size * 0.4 : 40} color="muted" />
      )}
    </Column>
  );
}
