import { View } from 'react-native';
import { createThemedStyles } from '../../theme';

/** A pill that holds plain icon buttons over a photo. */
export function ButtonCluster({ style, children }) {
  return <View style={[useStyles().cluster, style]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  cluster: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.fill },
}));
