import { common, useStrings } from '@concierge/i18n';
import { space, useColors } from '@concierge/theme';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/button';
import { OnCardContext } from '../content/group';
import { Column, Row } from '../base/layout';
import { Overlay, type OverlayProps } from './overlay';
import { Text } from '../base/text';

function Handle() {
  return (
    <Column alignItems="center" paddingTop="gap" paddingBottom="tight">
      <Column width={36} height={5} borderRadius="pill" backgroundColor="hairline" />
    </Column>
  );
}

interface SheetProps extends OverlayProps {
  /** Set it around a `Select`: dragging the sheet by its content would take the touches of iOS's wheel. */
  holdsPicker?: boolean;
}

/** Apart from `Sheet`, so that the sheet and animation libraries are not run until one opens. */
function Panel({ title, onClose, holdsPicker, children }: SheetProps) {
  const t = useStrings(common);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <BottomSheet
      enablePanDownToClose
      enableContentPanningGesture={!holdsPicker}
      onClose={onClose}
      topInset={insets.top + space.section}
      // Left on, the library reads the whole sheet to a screen reader as one English-named slider.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={Handle}
      backgroundComponent={null}
      style={{ backgroundColor: colors.card, borderTopLeftRadius: 20, borderTopRightRadius: 20 }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Row paddingLeft="margin" paddingRight="tight">
          <Text kind="heading" role="heading" aria-level={2} flex={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <IconButton bare icon={faXmark} color="muted" label={t('close')} onPress={onClose} />
        </Row>
        <Column gap="margin" padding="margin" paddingTop="gap" paddingBottom={insets.bottom + space.margin}>
          <OnCardContext value>{children}</OnCardContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

/** A bottom sheet as tall as its content, which scrolls when it must. */
export function Sheet(props: SheetProps) {
  return (
    <Overlay {...props}>
      <Panel {...props} />
    </Overlay>
  );
}
