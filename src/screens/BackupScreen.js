import { useState } from 'react';
import { useBackupExport } from '../data/hooks/useBackupExport';
import { useBackupInventory } from '../data/hooks/useBackupInventory';
import { useBackupRestore } from '../data/hooks/useBackupRestore';
import { ExportView } from './Backup/ExportView';
import { OverviewView } from './Backup/OverviewView';
import { RestoreView } from './Backup/RestoreView';
import { SelectionView } from './Backup/SelectionView';

export function BackupScreen() {
  const backupExport = useBackupExport();
  const backupRestore = useBackupRestore();
  const inventoryQuery = useBackupInventory({ enabled: !backupRestore.isOpen });
  // Null outside the picker. It outlives an export, so that a cancelled one keeps the selection.
  const [selectedIds, setSelectedIds] = useState(null);

  if (backupExport.plan) {
    return <ExportView backupExport={backupExport} onFinish={() => setSelectedIds(null)} />;
  }
  if (backupRestore.isOpen) {
    return <RestoreView backupRestore={backupRestore} />;
  }
  if (selectedIds) {
    return (
      <SelectionView
        inventory={inventoryQuery.data}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
        onExport={backupExport.start}
        onClose={() => setSelectedIds(null)}
      />
    );
  }
  return (
    <OverviewView
      inventoryQuery={inventoryQuery}
      picking={backupRestore.picking}
      onExport={backupExport.start}
      onChooseHorses={() => setSelectedIds(new Set())}
    />
  );
}
