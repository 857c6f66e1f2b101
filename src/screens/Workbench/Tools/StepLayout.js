import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { sizes, spacing } from '../../../theme';

/** A step's controls above one line of guidance, with an optional `action` of `Button` props. */
export function StepLayout({ hint, hintColor = 'textSecondary', action, children }) {
  return (
    <View>
      <Row style={styles.controls}>{children}</Row>
      <Row style={styles.guidance}>
        <Text
          aria-live="polite"
          variant={hintColor === 'textSecondary' ? 'caption' : 'captionStrong'}
          color={hintColor}
          style={styles.hint}
        >
          {hint}
        </Text>
        {action ? <Button isSmall variant="quiet" {...action} /> : null}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { minHeight: 76, alignItems: 'stretch' },
  guidance: { minHeight: sizes.touchTarget, paddingLeft: spacing.xs },
  hint: { flex: 1, paddingVertical: spacing.xs },
});
