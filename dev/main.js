import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

// React's development build logs changed props to the performance panel, and would walk the whole
// WebAssembly heap through a Skia image. It logs nothing without `console.timeStamp`.
delete console.timeStamp;

// Skia's modules read CanvasKit when they are evaluated, so it loads before the app does.
await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
const { startPreview } = await import('./preview/startPreview');
await startPreview(new URLSearchParams(location.search));
