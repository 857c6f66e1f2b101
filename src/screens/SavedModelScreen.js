import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ArNote } from '../components/ArNote';
import { LoadingState } from '../components/QueryState';
import { PendingScreen, Screen } from '../components/Screen';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { useToast } from '../components/ToastProvider';
import { ToolScreen } from '../components/ToolScreen';
import { useDeleteConfirmation } from '../components/useDeleteConfirmation';
import { useDeleteSaddleModel, useSaddleModel } from '../data/hooks/saddleModels';
import { useUsdzCapabilities } from '../data/hooks/useUsdzCapabilities';
import { ModelFooter } from './SavedModel/ModelFooter';
import { ModelPreview } from './SavedModel/ModelPreview';
import { ModelTools } from './SavedModel/ModelTools';
import { describeModel } from './SavedModels/describeModel';

export function SavedModelScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const confirmDelete = useDeleteConfirmation();
  const capabilities = useUsdzCapabilities();
  const modelQuery = useSaddleModel(route.params.modelId);
  const deleteModel = useDeleteSaddleModel();
  // Remounting either viewer returns its camera to the initial view.
  const [resetCount, setResetCount] = useState(0);
  const model = modelQuery.data;

  if (!capabilities || deleteModel.isSuccess) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  if (!model) {
    return <PendingScreen queries={[modelQuery]} />;
  }

  async function handleDelete() {
    const isDeleted = await confirmDelete({
      title: t('savedModel.deleteTitle', { name: model.name }),
      onDelete: () => deleteModel.mutateAsync(model.id),
    });
    if (isDeleted) {
      navigation.goBack();
      showSuccess(t('savedModel.deleted'));
    }
  }

  return (
    <ToolScreen
      title={model.name}
      subtitle={describeModel(t, model)}
      canvas={<ModelPreview key={resetCount} model={model} isNative={capabilities.hasViewer} />}
      footer={<ModelFooter model={model} hasAr={capabilities.hasAr} />}
    >
      <ModelTools
        model={model}
        onReset={() => setResetCount(resetCount + 1)}
        onDelete={handleDelete}
      />
      <Stack gap="xs">
        <Text variant="caption" color="textSecondary">
          {t('savedModel.disclaimer')}
        </Text>
        {capabilities.hasViewer ? null : (
          <Text variant="caption" color="textSecondary">
            {t('savedModel.shapeOnly')}
          </Text>
        )}
        <ArNote />
      </Stack>
    </ToolScreen>
  );
}
