import { useState } from 'react';
import { useToast } from '../../components/ToastProvider';
import { useSetPreference } from '../../data/hooks/settings';

export const GUIDES_PREFERENCE_KEY = 'cameraGuides';

const DEFAULT_GUIDES = {
  isGridOn: true,
  isGhostOn: true,
  isLevelOn: true,
  ghostOpacityPercent: 35,
};

/**
 * Holds the guide settings, starting from `savedGuides` (or null). `previewChange` applies a
 * change, as while a slider moves, and `saveChange` also remembers it.
 */
export function useGuides(savedGuides) {
  const { showError } = useToast();
  const setPreference = useSetPreference();
  const [settings, setSettings] = useState({ ...DEFAULT_GUIDES, ...savedGuides });
  const previewChange = change => setSettings(current => ({ ...current, ...change }));

  function saveChange(change) {
    previewChange(change);
    const value = { ...settings, ...change };
    setPreference.mutate({ key: GUIDES_PREFERENCE_KEY, value }, { onError: showError });
  }

  return { ...settings, previewChange, saveChange };
}
