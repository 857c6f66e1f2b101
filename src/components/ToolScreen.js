import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, darkColors, spacing, ThemeScope, useIsExpanded } from '../theme';
import { DragHandle } from './DragHandle';
import { FieldScrollView } from './FieldScrollView';
import { ScreenHeader } from './ScreenHeader';
import { Touchable } from './Touchable';

/**
 * The frame of a screen built around a dark `canvas`. Its tools (`children`) and `footer` sit in a
 * collapsible bottom sheet when compact and in a side panel when expanded. Only styles change with
 * the width, so nothing is remounted. `compactToolsHeight` fixes the height of the tools in the
 * sheet, which keeps the canvas still when they change.
 */
export function ToolScreen({ canvas, footer, compactToolsHeight, children, ...headerProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isExpanded = useIsExpanded();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const stageInsets = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingBottom: isExpanded ? insets.bottom : 0,
  };
  const panelInsets = {
    paddingTop: isExpanded ? insets.top + spacing.lg : 0,
    paddingRight: insets.right,
    paddingBottom: insets.bottom + spacing.md,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, isExpanded && styles.row]}
    >
      <ThemeScope scheme="dark">
        <View style={[styles.stage, stageInsets]}>
          <ScreenHeader {...headerProps} />
          <View style={styles.canvas}>{canvas}</View>
        </View>
      </ThemeScope>
      <View style={[styles.panel, isExpanded ? styles.sidePanel : styles.sheet, panelInsets]}>
        {isExpanded ? null : <CollapseHandle isCollapsed={isCollapsed} onChange={setIsCollapsed} />}
        <FieldScrollView
          style={[
            !isExpanded && { height: compactToolsHeight },
            !isExpanded && isCollapsed && styles.hidden,
          ]}
          contentContainerStyle={styles.tools}
        >
          {children}
        </FieldScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

function CollapseHandle({ isCollapsed, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipe = usePanGesture({
    runOnJS: true,
    activeOffsetY: [-spacing.md, spacing.md],
    onDeactivate: event => onChange(event.translationY > 0),
  });
  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.handle}>
        <Touchable
          aria-label={t(isCollapsed ? 'common.showTools' : 'common.hideTools')}
          onPress={() => onChange(!isCollapsed)}
          style={styles.handleTarget}
        >
          <DragHandle />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  screen: { flex: 1, backgroundColor: darkColors.background },
  row: { flexDirection: 'row' },
  stage: { flex: 1 },
  canvas: { flex: 1, overflow: 'hidden' },
  panel: { backgroundColor: colors.surface },
  sidePanel: { width: sizes.sidePanel + spacing.lg, maxWidth: '50%' },
  sheet: { maxHeight: '58%', borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  // The upper half of the handle's target lies above the sheet's edge.
  handle: { alignSelf: 'center', width: 120, marginTop: -sizes.touchTarget / 2 },
  handleTarget: { justifyContent: 'flex-end' },
  hidden: { display: 'none' },
  tools: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
