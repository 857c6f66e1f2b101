import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles, spacing, useIsExpanded } from '../theme';
import { DoubleTapGuard } from './DoubleTapGuard';
import { DragHandle } from './DragHandle';
import { FieldScrollView } from './FieldScrollView';
import { IconButton } from './IconButton';
import { useSheetRegistration } from './SheetHost';
import { Row } from './Stack';
import { Text } from './Text';
import { useHardwareBack } from './useHardwareBack';

const ENTRY_OFFSET = 48;
const DISMISS_OFFSET = 80;

/**
 * A modal sheet, open while it is mounted. Its content renders in the `SheetHost`, outside the
 * navigator, and receives props one render late: keep an input's text in a component inside it.
 */
export function Sheet(props) {
  useSheetRegistration();
  useHardwareBack(props.onClose);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <SheetContent {...props} />
    </Portal>
  );
}

function SheetContent({ title, message, footer, isScrollable = true, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isExpanded = useIsExpanded();
  const { drag, animatedStyle } = useSheetMotion(onClose);
  const Body = isScrollable ? ScrollingBody : FillingBody;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={isExpanded ? 0 : -insets.bottom}
      style={[styles.overlay, isExpanded && styles.centered, { paddingTop: insets.top }]}
    >
      <Pressable aria-hidden focusable={false} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          isExpanded ? styles.dialog : { paddingBottom: insets.bottom + spacing.lg },
          !isScrollable && styles.filling,
          animatedStyle,
        ]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <DragHandle />
            <Row style={styles.header}>
              <Text role="heading" variant="title" numberOfLines={3} style={styles.filling}>
                {title}
              </Text>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </Row>
          </View>
        </GestureDetector>
        <Body>
          {message ? <Text color="textSecondary">{message}</Text> : null}
          {children}
        </Body>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
      <DoubleTapGuard />
    </KeyboardAvoidingView>
  );
}

function ScrollingBody({ children }) {
  return <FieldScrollView contentContainerStyle={useStyles().body}>{children}</FieldScrollView>;
}

function FillingBody({ children }) {
  const styles = useStyles();
  return <View style={[styles.body, styles.filling]}>{children}</View>;
}

/** Slides the sheet in, and lets a downward drag close it. */
function useSheetMotion(onClose) {
  const offsetY = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offsetY.set(withTiming(0, { duration: 180 })), [offsetY]);
  const drag = usePanGesture({
    activeOffsetY: spacing.md,
    onUpdate: event => {
      'worklet';
      offsetY.set(Math.max(event.translationY, 0));
    },
    onDeactivate: event => {
      'worklet';
      offsetY.set(withTiming(0));
      if (event.translationY > DISMISS_OFFSET) {
        scheduleOnRN(onClose);
      }
    },
  });
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  return { drag, animatedStyle };
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    maxHeight: '94%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  dialog: { width: 480, paddingBottom: 20, borderRadius: radii.sheet },
  filling: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  header: { paddingHorizontal: 20, paddingBottom: spacing.sm },
  body: { gap: spacing.md, paddingHorizontal: 20, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: 20, paddingTop: spacing.lg },
}));
