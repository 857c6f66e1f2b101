import Flashlight from 'lucide-react-native/icons/flashlight';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, useTheme } from '../../theme';

const SHUTTER_SIZE = 76;

export function ShutterBar({ session, capture, library }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isBusy = capture.isCapturing || library.isImporting;

  function takePhoto() {
    library.clearError();
    capture.takePhoto();
  }

  function importPhoto() {
    capture.retake();
    library.importPhoto();
  }

  return (
    <Row>
      <View style={styles.side}>
        <IconButton
          icon={Images}
          label={t('camera.library')}
          isDisabled={isBusy}
          onPress={importPhoto}
        />
      </View>
      <Touchable
        aria-label={t('camera.shutter')}
        aria-busy={isBusy}
        isDisabled={session.status !== 'running'}
        onPress={isBusy ? undefined : takePhoto}
        style={styles.shutter}
      >
        <View style={styles.shutterFace}>
          {isBusy ? <ActivityIndicator aria-hidden color={colors.background} /> : null}
        </View>
      </Touchable>
      <View style={styles.side}>
        {session.hasTorch ? (
          <IconButton
            icon={Flashlight}
            label={t('camera.torch')}
            isOn={session.isTorchOn}
            onPress={session.toggleTorch}
          />
        ) : null}
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  side: { flex: 1, alignItems: 'center' },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.text,
    borderRadius: radii.pill,
  },
  shutterFace: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
