import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useConfirmation } from '../../components/ConfirmProvider';
import { DeleteButton } from '../../components/DeleteButton';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { useToast } from '../../components/ToastProvider';
import { useMoveVisit, useVisitDeleteImpact, useVisitMoveImpact } from '../../data/hooks/visits';
import { HorsePicker } from './HorsePicker';

export function VisitActions({ visit, onDelete }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack>
      <MoveVisitButton visit={visit} />
      <DeleteButton
        label={t('visit.delete')}
        title={t('visit.deleteTitle')}
        impact={useVisitDeleteImpact(visit.id).data}
        onDelete={onDelete}
        onDeleted={() => navigation.goBack()}
      />
    </Stack>
  );
}

function describeMove(t, { comparisonCount, reportCount }, horseName) {
  return [
    t('visit.moveMessage'),
    comparisonCount > 0 && t('visit.moveDeletesComparisons', { count: comparisonCount, horseName }),
    reportCount > 0 && t('deletion.changesReports', { count: reportCount }),
  ]
    .filter(Boolean)
    .join(' ');
}

function MoveVisitButton({ visit }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { showSuccess, showError } = useToast();
  const impact = useVisitMoveImpact(visit.id).data;
  const moveVisit = useMoveVisit();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const confirmMove = async horse => {
    setIsPickerOpen(false);
    const isConfirmed = await requestConfirmation({
      title: t('visit.moveConfirmTitle', { horseName: horse.name }),
      message: describeMove(t, impact, visit.horseName),
      confirmLabel: t('visit.moveConfirm'),
      isDestructive: impact.comparisonCount > 0,
    });
    if (isConfirmed) {
      moveVisit.mutate(
        { visitId: visit.id, horseId: horse.id },
        {
          onSuccess: () => showSuccess(t('visit.moved', { horseName: horse.name })),
          onError: showError,
        },
      );
    }
  };

  return (
    <>
      <Button
        icon={ArrowRightLeft}
        label={t('visit.move')}
        variant="secondary"
        isSmall
        isBusy={moveVisit.isPending}
        isDisabled={!impact}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen ? (
        <Sheet
          title={t('visit.moveTitle')}
          isScrollable={false}
          onClose={() => setIsPickerOpen(false)}
        >
          <HorsePicker excludedHorseId={visit.horseId} onSelect={confirmMove} />
        </Sheet>
      ) : null}
    </>
  );
}
