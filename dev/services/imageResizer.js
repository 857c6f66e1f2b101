import { AppError } from '../../src/domain/AppError';

/** The `imageResizer` service over the browser's codecs, in a worker as on the phone. */
export function createImageResizer(fileSystem) {
  const worker = new Worker(new URL('./imageResizer.worker.js', import.meta.url), {
    type: 'module',
  });

  /** Resolves to null when `request.sourceBlob` does not decode. */
  function resizeInWorker(request) {
    const { port1, port2 } = new MessageChannel();
    return new Promise(resolve => {
      port1.onmessage = event => resolve(event.data);
      worker.postMessage(request, [port2]);
    });
  }

  return {
    async resizeImage({ sourcePath, outputPath, ...options }) {
      const result =
        (await fileSystem.exists(sourcePath)) &&
        (await resizeInWorker({ sourceBlob: fileSystem.readBlob(sourcePath), ...options }));
      if (!result) {
        throw new AppError('photoUndecodable');
      }
      const { jpegBlob, ...sizes } = result;
      await fileSystem.deletePath(outputPath);
      await fileSystem.appendBlob(outputPath, jpegBlob);
      return sizes;
    },
  };
}
