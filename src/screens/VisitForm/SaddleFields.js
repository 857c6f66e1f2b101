import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
import { Stack } from '../../components/Stack';
import { FormTextField } from '../../components/TextField';
import { useHorseSaddles } from '../../data/hooks/visits';
import { SADDLE_FIELDS } from '../../domain/saddleFields';
import { formatSaddle } from '../../i18n/format';
import { FieldPair } from './FieldPair';

export function SaddleFields({ horseId }) {
  return (
    <Stack gap="md">
      <SaddleChooser horseId={horseId} />
      <FieldPair>
        <SaddleField name="saddleMake" />
        <SaddleField name="saddleModel" />
      </FieldPair>
      <FieldPair>
        <SaddleField name="saddleSize" />
        <SaddleField name="treeWidth" />
      </FieldPair>
    </Stack>
  );
}

function SaddleField({ name }) {
  const { t } = useTranslation();
  const { control } = useFormContext();
  return (
    <FormTextField
      control={control}
      name={name}
      label={t(`visitForm.${name}`)}
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}

/** Fills the saddle fields from one of the horse's saddles with one tap. */
function SaddleChooser({ horseId }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const typedValues = useWatch({ name: SADDLE_FIELDS });
  const saddles = useHorseSaddles(horseId).data ?? [];
  const selectedIndex = saddles.findIndex(saddle =>
    SADDLE_FIELDS.every((field, index) => saddle[field] === typedValues[index]),
  );

  const selectSaddle = saddleIndex => {
    for (const field of SADDLE_FIELDS) {
      setValue(field, saddles[saddleIndex][field], { shouldDirty: true, shouldValidate: true });
    }
  };

  return saddles.length > 0 ? (
    <ChipGroup
      label={t('visitForm.earlierSaddles')}
      options={saddles.map((saddle, index) => ({ value: index, label: formatSaddle(saddle) }))}
      value={selectedIndex}
      onChange={selectSaddle}
    />
  ) : null;
}
