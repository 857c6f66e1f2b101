import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Stack';
import { useToast } from '../../components/ToastProvider';
import { ToolButton } from '../../components/ToolButton';
import { useShareSaddleModel } from '../../data/hooks/saddleModelFiles';
import { RenameSheet } from './RenameSheet';

export function ModelTools({ model, onReset, onDelete }) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const shareModel = useShareSaddleModel();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Row>
      <ToolButton icon={RotateCcw} label={t('savedModel.reset')} onPress={onReset} />
      <ToolButton
        icon={Pencil}
        label={t('savedModel.rename')}
        onPress={() => setIsRenaming(true)}
      />
      <ToolButton
        icon={Share}
        label={t('savedModel.share')}
        isDisabled={shareModel.isPending}
        onPress={() => shareModel.mutate(model, { onError: showError })}
      />
      <ToolButton icon={Trash2} label={t('common.delete')} onPress={onDelete} />
      {isRenaming ? <RenameSheet model={model} onClose={() => setIsRenaming(false)} /> : null}
    </Row>
  );
}
