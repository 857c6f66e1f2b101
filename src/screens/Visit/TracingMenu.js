import { useNavigation } from '@react-navigation/native';
import Image from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { LocationSheet } from '../../components/LocationSheet';
import { useToast } from '../../components/ToastProvider';
import { useDeleteConfirmation } from '../../components/useDeleteConfirmation';
import {
  useChangeTracingLocation,
  useDeleteTracing,
  useTracingDeleteImpact,
} from '../../data/hooks/tracings';
import { formatLocation } from '../../i18n/format';

/** The sheets of one tracing. `openSheet` is 'actions', 'location' or null. */
export function TracingMenu({ tracing, horseId, openSheet, onOpenSheetChange }) {
  const closeSheet = () => onOpenSheetChange(null);
  if (openSheet === 'actions') {
    return (
      <TracingActions
        tracing={tracing}
        onChangeLocation={() => onOpenSheetChange('location')}
        onClose={closeSheet}
      />
    );
  }
  return openSheet === 'location' ? (
    <TracingLocationSheet tracing={tracing} horseId={horseId} onClose={closeSheet} />
  ) : null;
}

function TracingActions({ tracing, onChangeLocation, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDelete = useDeleteConfirmation();
  const impact = useTracingDeleteImpact(tracing.id).data;
  const deleteTracing = useDeleteTracing();
  const { photoId } = tracing;
  const deleteAction = {
    icon: Trash2,
    title: t('visit.deleteTracing'),
    isDestructive: true,
    isDisabled: !impact,
    onPress: () =>
      confirmDelete({
        title: t('visit.deleteTracingTitle'),
        impact,
        onDelete: () => deleteTracing.mutateAsync(tracing.id),
      }),
  };
  const actions = [
    {
      icon: Image,
      title: t('visit.viewPhoto'),
      onPress: () => navigation.navigate('PhotoViewer', { photoId }),
    },
    {
      icon: PenLine,
      title: t('visit.traceAnother'),
      onPress: () => navigation.navigate('Workbench', { photoId }),
    },
    { icon: MapPin, title: t('visit.changeLocation'), onPress: onChangeLocation },
    deleteAction,
  ];
  return <ActionSheet title={formatLocation(tracing)} actions={actions} onClose={onClose} />;
}

function TracingLocationSheet({ tracing, horseId, onClose }) {
  const { showError } = useToast();
  const changeLocation = useChangeTracingLocation();
  const saveLocation = site => {
    onClose();
    changeLocation.mutateAsync({ ...site, tracingId: tracing.id }).catch(showError);
  };
  return (
    <LocationSheet horseId={horseId} site={tracing} onChange={saveLocation} onClose={onClose} />
  );
}
