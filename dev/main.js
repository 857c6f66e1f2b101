import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

// Skia's modules read CanvasKit when they are evaluated, so it loads before the app does.
await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
const { startPreview } = await import('./preview/startPreview');
await startPreview(new URLSearchParams(location.search));
