import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { seedLargePractice } from '../sampleData/seedLargePractice';
import { seedSamplePractice } from '../sampleData/seedSamplePractice';
import { createPreviewServices } from '../services/createPreviewServices';

const SEEDERS = { sample: seedSamplePractice, large: seedLargePractice };

async function deleteStoredData() {
  const databases = await indexedDB.databases();
  databases.forEach(({ name }) => indexedDB.deleteDatabase(name));
}

/** Keeps a reload of the app, or of the frame around it, from resetting again. */
function removeResetParameter() {
  for (const { history, location } of [window, window.top]) {
    const url = new URL(location);
    url.searchParams.delete('reset');
    history.replaceState(null, '', url);
  }
}

/**
 * Renders the phone app over the stand-in services that `searchParams` select. `reset` first
 * deletes what the preview has stored, and `data` seeds an empty store.
 */
export async function startPreview(searchParams) {
  if (searchParams.has('reset')) {
    await deleteStoredData();
    removeResetParameter();
  }
  const services = await createPreviewServices(searchParams);
  await SEEDERS[searchParams.get('data')]?.(services);
  createRoot(document.getElementById('root')).render(<App services={services} />);
}
