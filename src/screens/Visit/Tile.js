import { View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme';

/** Lays `Tile`s out two to a row. */
export function TileGrid({ children }) {
  return <View style={useStyles().grid}>{children}</View>;
}

/** A button that grows with its text. `overlay` is laid over it, outside the button. */
export function Tile({ overlay, style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <Touchable style={[styles.tile, style]} {...touchableProps} />
      {overlay}
    </View>
  );
}

const TILE_MIN_HEIGHT = 128;

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  tile: {
    flexGrow: 1,
    minHeight: TILE_MIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
}));
