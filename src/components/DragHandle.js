import { View } from 'react-native';
import { createThemedStyles } from '../theme';

export function DragHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
}));
