import { Accent, columnWidth, useAccentName, useColors } from '@concierge/theme';
import { type PropsWithChildren, useState } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

// `box-none` reaches a browser only through a style sheet.
const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: Platform.select({ web: columnWidth }),
    alignSelf: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});

export interface OverlayProps extends PropsWithChildren {
  title: string;
  open: boolean;
  onClose: () => void;
}

/** How many times it has opened. */
function useOpenings(open: boolean) {
  const [last, setLast] = useState({ open, openings: Number(open) });
  if (last.open !== open) setLast({ open, openings: last.openings + Number(open) });
  return last.openings;
}

/** Covers the app and holds the focus. Android's back button, Escape and a tap outside close it. */
export function Overlay({ title, open, onClose, children }: OverlayProps) {
  const colors = useColors();
  const accent = useAccentName();
  // On iOS and the web a modal keeps its content while it fades out, so a quick reopening would find it half used.
  const openings = useOpenings(open);
  if (openings === 0) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={open}
      onRequestClose={onClose}
    >
      {/* Outermost, because on Android it ignores `pointerEvents` and would swallow a tap outside. */}
      <GestureHandlerRootView key={openings}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.scrim }}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <View style={styles.column} onAccessibilityEscape={onClose}>
            {/* In a browser the modal lies outside the elements that carry the accent. */}
            <Accent name={accent}>{children}</Accent>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
