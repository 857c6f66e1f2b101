import { lazy, Suspense } from 'react';
import { createCaptureSimulator } from './captureSimulator';
import { USDZ_CAPABILITIES } from './usdzCapabilities';

const SADDLE_URL = new URL('../../src/assets/models/saddle.usdz', import.meta.url).href;

const UsdzScene = lazy(async () => ({ default: (await import('./UsdzScene')).UsdzScene }));

async function fetchSaddle() {
  return (await fetch(SADDLE_URL)).blob();
}

function showArDialog({ title }) {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'AR Quick Look';
  dialog.style.cssText = 'border: 0; border-radius: 16px; padding: 20px; font: 17px sans-serif';
  dialog.innerHTML = '<p></p><form method="dialog"><button>Close</button></form>';
  dialog.querySelector('p').textContent = `An iPhone shows “${title}” in AR here.`;
  dialog.addEventListener('close', () => dialog.remove());
  document.body.append(dialog);
  dialog.showModal();
}

function CaptureView(props) {
  return (
    <Suspense>
      <UsdzScene readBlob={fetchSaddle} {...props} />
    </Suspense>
  );
}

/**
 * The fake of the Swift module. `?usdz=full|ar|viewer|none` selects its capabilities (`none` is
 * Android), and `?capture=` a scenario of `createCaptureSimulator`.
 */
export function createUsdzViewer(fileSystem, searchParams) {
  function ModelView({ path, ...props }) {
    return (
      <Suspense>
        <UsdzScene path={path} readBlob={fileSystem.readBlob} {...props} />
      </Suspense>
    );
  }

  const writeModel = async outputPath => fileSystem.appendBlob(outputPath, await fetchSaddle());
  return {
    ModelView,
    CaptureView,
    getCapabilities: async () => USDZ_CAPABILITIES[searchParams.get('usdz') ?? 'full'],
    showModelInAr: async options => showArDialog(options),
    showIllustrationInAr: async options => showArDialog(options),
    ...createCaptureSimulator(searchParams.get('capture'), writeModel),
  };
}
