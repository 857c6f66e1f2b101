import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Spline from 'lucide-react-native/icons/spline';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { createThemedStyles } from '../../theme';

export function ReviewActions({ capture: { pendingSave, savePhoto, retake } }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function getSaveProps(isTracedNow) {
    const isBusy = pendingSave?.isTracedNow === isTracedNow;
    return {
      isBusy,
      isDisabled: pendingSave !== null && !isBusy,
      onPress: () => savePhoto({ isTracedNow }),
    };
  }

  return (
    <>
      <Row style={styles.row}>
        <Button
          label={t('camera.review.retake')}
          icon={RotateCcw}
          variant="secondary"
          isSmall
          isDisabled={pendingSave !== null}
          onPress={retake}
          style={styles.button}
        />
        <Button
          label={t('camera.review.use')}
          variant="secondary"
          isSmall
          style={styles.button}
          {...getSaveProps(false)}
        />
      </Row>
      <Button label={t('camera.review.trace')} icon={Spline} {...getSaveProps(true)} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { alignItems: 'stretch' },
  button: { flex: 1, backgroundColor: colors.fill },
}));
