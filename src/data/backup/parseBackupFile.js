import { createBackupParser } from '../../domain/backup/createBackupParser';
import { readChunks } from './fileJobs';

/** Yields `{events, doneBytes}` for each chunk of `file`; see `createBackupParser` for the events. */
export async function* parseBackupFile(fileSystem, file, signal) {
  const parser = createBackupParser();
  let doneBytes = 0;
  for await (const { base64, byteSize } of readChunks(fileSystem, file, signal)) {
    doneBytes += byteSize;
    yield { events: parser.write(atob(base64)), doneBytes };
  }
  yield { events: parser.end(), doneBytes };
}
