import {
  cacheStore,
  choosePhotos,
  type ChosenFile,
  type PhotoSource,
  preparePhotos,
  recoverChosenPhotos,
} from '@concierge/device';
import { common, useStrings } from '@concierge/i18n';
import { photoSide } from '@concierge/rules';
import { Banner, Button, Column, formFailure, Row } from '@concierge/ui';
import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { useResidentId } from './useResidentId';

/** Holds the link of the screen that has the camera or the gallery open. Android may end the app meanwhile. */
const openPickerKey = (residentId: string) => `openPicker.${residentId}`;

/** At a start, returns to the screen that was waiting for a photo when Android ended the app. */
export function useReturnToPhoto(residentId: string): void {
  useEffect(() => {
    void cacheStore.getItem(openPickerKey(residentId)).then((link) => link && router.navigate(link));
  }, [residentId]);
}

interface PhotoButtonsProps {
  /** The link of the screen that holds the buttons. */
  link: string;
  /** How many may be picked at once. */
  most?: number;
  /** Gets the URIs of small copies, for `Photo` and `formFile`. */
  onPick: (uris: string[]) => void;
  /** From `useSaveForm`. Its save then waits for the photos, and its draft comes back with a recovered photo. */
  form?: {
    waitFor: (work: Promise<unknown>) => void;
    storeDraft: () => Promise<void>;
    setFailure: (message?: string) => void;
    busy: boolean;
  };
}

/** Camera and Gallery, and which of the last choice could not be used. They hide when there is no room for more. */
export function PhotoButtons({ link, most = 1, onPick, form }: PhotoButtonsProps) {
  const t = useStrings(common);
  const pickerKey = openPickerKey(useResidentId());
  const [preparing, setPreparing] = useState(0);
  const [problem, setOwnProblem] = useState<string>();
  // A form's footer is always in view, which these buttons may not be.
  const setProblem = form?.setFailure ?? setOwnProblem;

  async function prepare(files: ChosenFile[]) {
    const { uris, unreadable } = await preparePhotos(files, { side: photoSide, most });
    if (uris.length > 0) onPick(uris);
    if (unreadable === 0) return;
    setProblem(files.length === 1 ? t('photo.unreadable') : t('photo.leftOut', { count: unreadable }));
    // A photo cannot be added later, so a save that was waiting stops for the resident to look.
    throw formFailure(t('photo.check'));
  }

  /** The wait starts before the files come, since a phone may still be copying them when its picker has closed. */
  function receive(choice: Promise<ChosenFile[]>) {
    setProblem(undefined);
    setPreparing((count) => count + 1);
    const work = choice
      .finally(() => cacheStore.removeItem(pickerKey))
      .then(prepare, () => setProblem(t('failure.unknown')));
    form?.waitFor(work);
    void work.catch(() => undefined).then(() => setPreparing((count) => count - 1));
  }

  async function choose(source: PhotoSource) {
    if (Platform.OS === 'android')
      await Promise.allSettled([form?.storeDraft(), cacheStore.setItem(pickerKey, link)]);
    return choosePhotos(source, most);
  }

  const recover = useEffectEvent(() => receive(recoverChosenPhotos()));
  useEffect(() => {
    void cacheStore.getItem(pickerKey).then((waiting) => waiting === link && recover());
  }, [pickerKey, link]);

  return (
    <Column gap="gap">
      {preparing > 0 && <Banner tone="muted" message={t('photo.preparing')} />}
      {most > 0 && (
        <Row gap="gap" flexWrap="wrap">
          {(['camera', 'gallery'] as const).map((source) => (
            <Column key={source} flexGrow={1}>
              <Button
                variant="secondary"
                icon={source === 'camera' ? faCamera : faImage}
                label={t(`photo.${source}`)}
                disabled={form?.busy}
                onPress={() => receive(choose(source))}
              />
            </Column>
          ))}
        </Row>
      )}
      {!!problem && <Banner tone="danger" message={problem} />}
    </Column>
  );
}
