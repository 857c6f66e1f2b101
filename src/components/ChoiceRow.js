import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A `ListRow` that is one choice of several. `role` is 'checkbox' or 'radio'. */
export function ChoiceRow({ role = 'checkbox', isChecked, onChange, ...props }) {
  const styles = useStyles();
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <View style={[styles.mark, styles[role], isChecked && styles.checked]}>
          {isChecked ? <Icon icon={Check} color="onAccent" size={16} strokeWidth={3} /> : null}
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.outline,
    borderWidth: 2,
  },
  checkbox: { borderRadius: 8 },
  radio: { borderRadius: radii.pill },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
