import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { layoutGhost } from '../../domain/camera/framing';
import { formatDate } from '../../i18n/format';

export function GhostOverlay({ ghost, frame, opacityPercent }) {
  const { t } = useTranslation();
  const { box, clockwiseDegrees } = layoutGhost(ghost.photo, frame, ghost.quarterTurnCount);
  return (
    <Image
      aria-label={t('camera.ghostOverlay', { date: formatDate(ghost.photo.visitDate) })}
      source={{ uri: ghost.uri }}
      resizeMode="contain"
      style={[
        styles.ghost,
        box,
        { opacity: opacityPercent / 100, transform: [{ rotate: `${clockwiseDegrees}deg` }] },
      ]}
    />
  );
}

const styles = StyleSheet.create({ ghost: { position: 'absolute' } });
