import { useTranslation } from 'react-i18next';
import { useUsdzCapabilities } from '../data/hooks/useUsdzCapabilities';
import { Text } from './Text';

function getNoteKey({ hasViewer, hasAr }) {
  if (hasAr) {
    return 'arNote.noDepthOcclusion';
  }
  return hasViewer ? 'arNote.noArHardware' : 'arNote.noArPlatform';
}

/** Says why AR or its depth occlusion is missing, and renders nothing where both work. */
export function ArNote() {
  const { t } = useTranslation();
  const capabilities = useUsdzCapabilities();
  if (!capabilities || capabilities.hasDepthOcclusion) {
    return null;
  }
  return (
    <Text variant="caption" color="textSecondary">
      {t(getNoteKey(capabilities))}
    </Text>
  );
}
