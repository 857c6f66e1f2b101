import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { FormTextField } from '../../components/TextField';
import { useRenameSaddleModel } from '../../data/hooks/saddleModels';
import { recordSchemas } from '../../domain/validation/recordSchemas';

export function RenameSheet({ model, onClose }) {
  const { t } = useTranslation();
  const renameModel = useRenameSaddleModel();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(recordSchemas.saddleModels.pick({ name: true })),
    defaultValues: { name: model.name },
  });
  const saveName = handleSubmit(({ name }) =>
    renameModel.mutate({ id: model.id, name }, { onSuccess: onClose }),
  );
  return (
    <Sheet
      title={t('savedModel.renameTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('savedModel.saveName')}
          isBusy={renameModel.isPending}
          onPress={saveName}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('savedModel.name')}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={saveName}
      />
      <ErrorBanner error={renameModel.error} />
    </Sheet>
  );
}
