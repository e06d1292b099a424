import { space, useColors } from '@concierge/theme';
import { type ComponentProps, createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, type HeaderProps } from './header';
import { Column } from '../base/layout';

/** A scrolling page with the page's margins, whose children are sections. */
export function Page(props: Pick<ComponentProps<typeof ScrollView>, 'children' | 'refreshControl' | 'ref'>) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // Lets a keyboard scroll a page that has no control on it.
      tabIndex={Platform.select({ web: 0 })}
      contentContainerStyle={{
        flexGrow: 1,
        gap: space.section,
        padding: space.margin,
        paddingTop: space.gap,
      }}
      {...props}
    />
  );
}

/** Messages from elsewhere in the app, which screens show at their foot. */
export const ScreenNoticesContext = createContext<ReactNode>(null);

interface ScreenProps extends Partial<HeaderProps>, PropsWithChildren {
  /** Set false around a `List` or a `Detail`, which scroll by themselves. */
  scroll?: boolean;
  /** Stays at the bottom, above the keyboard: the screen's main button. */
  footer?: ReactNode;
  /** Keeps messages from elsewhere in the app off this screen. */
  undisturbed?: boolean;
}

/** The frame of every screen. Without a title it has no header. */
export function Screen({ title, scroll = true, footer, undisturbed, children, ...header }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const colors = useColors();
  const notices = use(ScreenNoticesContext);
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.page }}>
      <Column flex={1} minHeight={0} paddingTop={insets.top} role="main">
        {title !== undefined && <Header title={title} {...header} />}
        {scroll ? <Page>{children}</Page> : children}
        {title !== undefined && !undisturbed && notices}
        {footer && (
          <Column
            paddingHorizontal="margin"
            paddingVertical="inner"
            gap="gap"
            borderTopWidth={title === undefined ? 0 : StyleSheet.hairlineWidth}
            borderColor="hairline"
          >
            {footer}
          </Column>
        )}
      </Column>
    </KeyboardAvoidingView>
  );
}
