import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createPreviewServices } from '../services/createPreviewServices';

/** Renders the phone app over the stand-in services that `searchParams` select. */
export async function startPreview(searchParams) {
  const services = await createPreviewServices(searchParams);
  createRoot(document.getElementById('root')).render(<App services={services} />);
}
