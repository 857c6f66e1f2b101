// Both controls take `target` (`{visitId, measurementId}`), `subject` and the `pickPhoto` mutation.
import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { sizes, spacing, useTheme } from '../../theme';
import { getControlLabel } from './getControlLabel';

function usePhotoActions({ target, pickPhoto }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return [
    {
      icon: Camera,
      title: t('visit.takePhoto'),
      onPress: () => navigation.navigate('Camera', target),
    },
    { icon: Images, title: t('visit.choosePhoto'), onPress: () => pickPhoto.mutate(target) },
  ];
}

export function AddPhotoButtons({ target, subject, pickPhoto }) {
  const [cameraAction, libraryAction] = usePhotoActions({ target, pickPhoto });
  const renderButton = ({ icon, title, onPress }, isBusy) => (
    <Button
      icon={icon}
      label={title}
      aria-label={getControlLabel(title, subject)}
      variant="tonal"
      isSmall
      isBusy={isBusy}
      onPress={onPress}
      style={styles.button}
    />
  );
  return (
    <Row isWrapping>
      {renderButton(cameraAction, false)}
      {renderButton(libraryAction, pickPhoto.isPending)}
    </Row>
  );
}

export function AddPhotoMenu({ target, subject, pickPhoto }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const actions = usePhotoActions({ target, pickPhoto });
  const [isOpen, setIsOpen] = useState(false);
  if (pickPhoto.isPending) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel={t('visit.importing')}
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  return (
    <>
      <IconButton
        icon={ImagePlus}
        label={getControlLabel(t('visit.addPhoto'), subject)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <ActionSheet
          title={t('visit.addPhoto')}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
