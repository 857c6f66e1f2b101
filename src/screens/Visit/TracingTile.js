import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { SeriesPath } from '../../components/ContourChart/SeriesPath';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import {
  fitBounds,
  getBounds,
  isMeasurable,
  toSvgPath,
  toUprightFrame,
} from '../../domain/geometry';
import { formatLocation, joinDetails } from '../../i18n/format';
import { darkColors, spacing, ThemeScope } from '../../theme';
import { getControlLabel } from './getControlLabel';
import { Tile } from './Tile';
import { TracingMenu } from './TracingMenu';

const CONTOUR_BOX = { width: 150, height: 84, padding: 6 };

/** The upright contour and its state. It opens the workbench, and has a menu in its corner. */
export function TracingTile({ tracing, horseId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const location = formatLocation(tracing);
  const state = t(`visit.tracingStates.${tracing.state}`);
  const path = useMemo(() => {
    const points = toUprightFrame(tracing);
    return toSvgPath(points, fitBounds(getBounds(points), CONTOUR_BOX));
  }, [tracing]);

  const menuButton = (
    <IconButton
      icon={Ellipsis}
      label={getControlLabel(t('visit.tracingActions'), location)}
      isPlain
      onPress={() => setOpenSheet('actions')}
      style={styles.menuButton}
    />
  );

  return (
    <>
      <ThemeScope scheme="dark">
        <Tile
          aria-label={`${getControlLabel(t('visit.tracing'), location)}, ${state}`}
          onPress={() =>
            navigation.navigate('Workbench', { photoId: tracing.photoId, tracingId: tracing.id })
          }
          overlay={menuButton}
          style={styles.tile}
        >
          <View aria-hidden style={styles.contour}>
            <Svg
              width="100%"
              height="100%"
              viewBox={`0 0 ${CONTOUR_BOX.width} ${CONTOUR_BOX.height}`}
            >
              <SeriesPath path={path} seriesStyle={{ color: darkColors.accent }} />
            </Svg>
          </View>
          <Text
            variant="small"
            color={isMeasurable(tracing) ? 'textSecondary' : 'warning'}
            isCentered
          >
            {joinDetails([tracing.measurementId === null && location, state])}
          </Text>
        </Tile>
      </ThemeScope>
      <TracingMenu
        tracing={tracing}
        horseId={horseId}
        openSheet={openSheet}
        onOpenSheetChange={setOpenSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { backgroundColor: darkColors.background },
  contour: { alignSelf: 'stretch', height: CONTOUR_BOX.height, marginTop: spacing.sm },
  menuButton: { position: 'absolute', top: 0, right: spacing.xs },
});
