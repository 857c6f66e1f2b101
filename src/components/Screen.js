import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../theme';
import { QueryState } from './QueryState';
import { ScreenHeader } from './ScreenHeader';

/** In a shorter window, a footer above the keyboard would leave no room for the focused field. */
const MIN_STICKY_FOOTER_WINDOW_HEIGHT = 600;

/**
 * The frame of a screen: safe areas, header, content at a readable width (or `isWide`) and a
 * `footer` for the main action. Content scrolls, with gutters, unless `isScrollable` is false.
 * `header` replaces the `ScreenHeader` that the remaining props configure.
 */
export function Screen({
  header,
  footer,
  isScrollable = true,
  isWide = false,
  children,
  ...headerProps
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFooterSticky = useWindowDimensions().height >= MIN_STICKY_FOOTER_WINDOW_HEIGHT;
  const [footerHeight, setFooterHeight] = useState(0);
  const widthStyle = [styles.centered, isWide ? styles.wide : styles.readable];
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.centered, styles.wide]}>
        {header ?? <ScreenHeader {...headerProps} />}
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(isFooterSticky ? footerHeight : 0) + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={[
            styles.content,
            widthStyle,
            { paddingBottom: spacing.xl + (footer ? 0 : insets.bottom) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, widthStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          enabled={isFooterSticky}
          offset={{ opened: insets.bottom }}
          style={[styles.footer, { paddingBottom: insets.bottom }]}
        >
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footerContent, styles.centered, styles.readable]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** The screen to return while any of `queries` has no data. */
export function PendingScreen({ queries, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <QueryState queries={queries} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  centered: { width: '100%', alignSelf: 'center' },
  readable: { maxWidth: sizes.readableWidth },
  wide: { maxWidth: sizes.wideWidth },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: { backgroundColor: colors.background },
  footerContent: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
}));
