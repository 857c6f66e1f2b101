import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { planSplitExport } from '../../domain/backup/planExport';
import { formatByteSizeRoundedUp } from '../../i18n/formatByteSizeRoundedUp';
import { getBackupErrorMessage } from '../../i18n/getBackupErrorMessage';

/** Says that a complete backup is over the size limit, and offers the two ways under it. */
export function SizeLimitSheet({ inventory, onExport, onChooseHorses, onClose }) {
  const { t } = useTranslation();
  const [splitError, setSplitError] = useState(null);

  function splitIntoFiles() {
    try {
      onExport(planSplitExport(inventory));
    } catch (error) {
      setSplitError(error);
    }
  }

  return (
    <Sheet
      title={t('backup.overview.tooLargeTitle')}
      message={t('errors.backupExportTooLarge', {
        byteSize: formatByteSizeRoundedUp(inventory.byteSize),
      })}
      onClose={onClose}
      footer={
        <>
          <Button label={t('backup.overview.split')} onPress={splitIntoFiles} />
          <Button
            label={t('backup.overview.chooseHorses')}
            variant="secondary"
            onPress={onChooseHorses}
          />
        </>
      }
    >
      {splitError ? <Banner tone="danger" message={getBackupErrorMessage(splitError)} /> : null}
    </Sheet>
  );
}
