import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';

export function HistoryButtons({ history, dispatch }) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon={Undo2}
        label={t('workbench.undo')}
        isDisabled={history.past.length === 0}
        onPress={() => dispatch({ type: 'undo' })}
      />
      <IconButton
        icon={Redo2}
        label={t('workbench.redo')}
        isDisabled={history.future.length === 0}
        onPress={() => dispatch({ type: 'redo' })}
      />
    </>
  );
}
