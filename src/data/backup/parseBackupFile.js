import { createBackupParser } from '../../domain/backup/createBackupParser';
import { readChunks } from './fileJobs';

/** Yields `{events, doneBytes}` for each chunk of `file`; see `createBackupParser` for the events. */
export async function* parseBackupFile(fileSystem, file, signal) {
  const parser = createBackupParser();
  for await (const { base64, endPosition } of readChunks(fileSystem, file, signal)) {
    yield { events: parser.write(atob(base64)), doneBytes: endPosition };
  }
  yield { events: parser.end(), doneBytes: file.byteSize };
}
