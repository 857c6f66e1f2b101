import Box from 'lucide-react-native/icons/box';
import FileDown from 'lucide-react-native/icons/file-down';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { CardList } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { PendingScreen, Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { Columns } from '../components/Stack';
import { useToast } from '../components/ToastProvider';
import { useImportSaddleModels } from '../data/hooks/saddleModelFiles';
import { useSaddleModels } from '../data/hooks/saddleModels';
import { useUsdzCapabilities } from '../data/hooks/useUsdzCapabilities';
import { ImportFailures } from './SavedModels/ImportFailures';
import { SavedModelRow } from './SavedModels/SavedModelRow';

export function SavedModelsScreen({ navigation }) {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const capabilities = useUsdzCapabilities();
  const modelsQuery = useSaddleModels();
  const importModels = useImportSaddleModels();
  const models = modelsQuery.data;

  if (!models) {
    return <PendingScreen title={t('savedModels.title')} queries={[modelsQuery]} />;
  }

  function handleImported(result) {
    if (result.models.length > 0) {
      showSuccess(t('savedModels.imported', { count: result.models.length }));
    }
  }

  const footer = (
    <Columns gap="sm">
      {capabilities?.hasCapture ? (
        <Button
          label={t('savedModels.capture')}
          icon={ScanLine}
          variant="secondary"
          onPress={() => navigation.navigate('SaddleCapture')}
        />
      ) : null}
      <Button
        label={t('savedModels.import')}
        icon={FileDown}
        isBusy={importModels.isPending}
        onPress={() =>
          importModels.mutate(undefined, { onSuccess: handleImported, onError: showError })
        }
      />
    </Columns>
  );

  return (
    <Screen title={t('savedModels.title')} footer={footer}>
      <ImportFailures failures={importModels.data?.failures ?? []} />
      {models.length === 0 ? (
        <EmptyState
          icon={Box}
          title={t('savedModels.emptyTitle')}
          message={t('savedModels.emptyMessage')}
        />
      ) : (
        <Section title={t('savedModels.count', { count: models.length })}>
          <CardList>
            {models.map(model => (
              <SavedModelRow
                key={model.id}
                model={model}
                onPress={() => navigation.navigate('SavedModel', { modelId: model.id })}
              />
            ))}
          </CardList>
        </Section>
      )}
      {capabilities?.hasCapture === false ? (
        <Banner message={t('savedModels.captureUnsupported')} />
      ) : null}
    </Screen>
  );
}
