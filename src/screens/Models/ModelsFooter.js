import FolderOpen from 'lucide-react-native/icons/folder-open';
import Scan from 'lucide-react-native/icons/scan';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ArNote } from '../../components/ArNote';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { useToast } from '../../components/ToastProvider';
import { useUsdzCapabilities } from '../../data/hooks/useUsdzCapabilities';
import { useServices } from '../../services';

/** The way to the saved models, and the AR button or the note on why there is none. */
export function ModelsFooter({ subject, onSavedModelsPress }) {
  const { t } = useTranslation();
  const { usdzViewer } = useServices();
  const { showError } = useToast();
  const capabilities = useUsdzCapabilities();

  const showInAr = () =>
    usdzViewer
      .showIllustrationInAr({ name: subject, title: t(`models.subjects.${subject}.name`) })
      .catch(showError);

  return (
    <>
      {capabilities?.hasAr ? null : <ArNote />}
      <Row isWrapping>
        <Button
          isSmall
          variant="secondary"
          icon={FolderOpen}
          label={t('models.savedModels')}
          onPress={onSavedModelsPress}
          style={styles.button}
        />
        {capabilities?.hasAr ? (
          <Button
            isSmall
            icon={Scan}
            label={t('models.viewInAr')}
            onPress={showInAr}
            style={styles.button}
          />
        ) : null}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
