import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ArNote } from '../components/ArNote';
import { Banner } from '../components/Banner';
import { IconButton } from '../components/IconButton';
import { MeshViewer } from '../components/MeshViewer/MeshViewer';
import { SegmentedControl } from '../components/SegmentedControl';
import { ToolScreen } from '../components/ToolScreen';
import { useUsdzCapabilities } from '../data/hooks/useUsdzCapabilities';
import { Caption } from './Models/Caption';
import { ILLUSTRATIONS } from './Models/illustrations';
import { ModelsFooter } from './Models/ModelsFooter';
import { SaddleTools } from './Models/SaddleTools';
import { useIllustration } from './Models/useIllustration';

const COMPACT_TOOLS_HEIGHT = 280;

export function ModelsScreen({ navigation }) {
  const { t } = useTranslation();
  const illustration = useIllustration();
  const capabilities = useUsdzCapabilities();
  const { subject, selectedPartId } = illustration;
  const description = t(`models.subjects.${subject}.description`);
  const accessibilityLabel = selectedPartId
    ? t('models.selectedPart', { description, part: t(`models.parts.${selectedPartId}.name`) })
    : description;
  const caption = <Caption subject={subject} partId={selectedPartId} />;

  return (
    <ToolScreen
      title={t('models.title')}
      subtitle={t('models.subtitle')}
      actions={
        <IconButton icon={RotateCcw} label={t('models.reset')} onPress={illustration.reset} />
      }
      compactToolsHeight={COMPACT_TOOLS_HEIGHT}
      canvas={
        <MeshViewer
          mesh={illustration.mesh}
          camera={illustration.camera}
          explode={illustration.explode}
          selectedPartId={selectedPartId}
          translucentPartIds={illustration.translucentPartIds}
          onPartPress={illustration.selectPart}
          accessibilityLabel={accessibilityLabel}
          style={styles.viewer}
        />
      }
      footer={
        <ModelsFooter
          subject={subject}
          onSavedModelsPress={() => navigation.navigate('SavedModels')}
        />
      }
    >
      <SegmentedControl
        label={t('models.subject')}
        options={Object.keys(ILLUSTRATIONS).map(value => ({
          value,
          label: t(`models.subjects.${value}.label`),
        }))}
        value={subject}
        onChange={illustration.selectSubject}
      />
      {illustration.hasSaddle ? (
        <SaddleTools illustration={illustration} caption={caption} />
      ) : (
        caption
      )}
      <Banner message={t('models.disclaimer')} />
      {capabilities?.hasAr ? <ArNote /> : null}
    </ToolScreen>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1 } });
