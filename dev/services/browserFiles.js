/** Opens the browser's file chooser. Resolves to the chosen files, or to [] on cancel. */
function chooseFiles({ accept = '', multiple = false }) {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  input.hidden = true;
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

/**
 * Lets the user choose files and copies each into the cache directory, as a system picker does. A
 * file larger than `maxByteSize` is not copied, and its `path` is null.
 */
export async function pickTemporaryCopies(fileSystem, { maxByteSize, ...chooserOptions }) {
  const files = await chooseFiles(chooserOptions);
  return Promise.all(
    files.map(async file => {
      if (file.size > maxByteSize) {
        return { path: null, name: file.name, byteSize: file.size };
      }
      const path = `${fileSystem.cacheDirectory}/${crypto.randomUUID()}-${file.name}`;
      // A Blob made from the File itself would still refer to the original on disk.
      await fileSystem.appendBlob(path, await new Response(file.stream()).blob());
      return { path, name: file.name, byteSize: file.size };
    }),
  );
}

export function downloadFile(fileSystem, { path, fileName, mimeType }) {
  const blob = new Blob([fileSystem.readBlob(path)], { type: mimeType });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}
