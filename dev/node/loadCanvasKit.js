import { readFileSync } from 'node:fs';

let canvasKitPromise;

/** Loads the full CanvasKit build, the only one that encodes JPEG, once per process. */
export function loadCanvasKit() {
  canvasKitPromise ??= require('canvaskit-wasm/bin/full/canvaskit')({
    wasmBinary: readFileSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm')),
  });
  return canvasKitPromise;
}
