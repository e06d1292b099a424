import { PhotoButtons } from '@concierge/forms';
import { useStrings } from '@concierge/i18n';
import { maxOccurrencePhotos as most } from '@concierge/rules';
import { Column, FieldFrame, Icon, Photo, Row, Touchable, useField } from '@concierge/ui';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { strings } from '../strings';
import type { useOccurrenceForm } from '../useOccurrenceForm';

const corner = { position: 'absolute', top: 0, right: 0, alignItems: 'center' } as const;

export function PhotosField({ form }: { form: ReturnType<typeof useOccurrenceForm> }) {
  const t = useStrings(strings);
  const { field, fieldState, locked } = useField({ control: form.control, name: 'photos' });
  const photos = field.value;
  return (
    <FieldFrame
      label={t('photos.label')}
      hint={t('photos.count', { taken: photos.length, most })}
      error={fieldState.error?.message}
    >
      {photos.length > 0 && (
        <Row gap="gap" flexWrap="wrap">
          {photos.map((uri, index) => (
            <Column key={index}>
              <Photo uri={uri} size={104} label={t('photos.one', { number: index + 1 })} />
              <Touchable
                aria-label={t('photos.remove', { number: index + 1 })}
                onPress={() => field.onChange(photos.filter((_, other) => other !== index))}
                disabled={locked}
                style={corner}
              >
                <Column padding={6} borderRadius="pill" backgroundColor="accent">
                  <Icon icon={faXmark} size={14} color="onAccent" />
                </Column>
              </Touchable>
            </Column>
          ))}
        </Row>
      )}
      <PhotoButtons
        link={form.link}
        form={form}
        most={most - photos.length}
        // Shrinking photos takes a while, and the draft may change meanwhile.
        onPick={(picked) =>
          form.setValue('photos', [...form.getValues('photos'), ...picked].slice(0, most), {
            shouldDirty: true,
          })
        }
      />
    </FieldFrame>
  );
}
