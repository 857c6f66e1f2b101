// Restores FILE into an empty temporary store. Prints one JSON line of counts by array name, or
// the message that the fitter would see, with exit status 1.
import { statSync } from 'node:fs';
import path from 'node:path';
import { checkBackupFile } from '../../src/data/backup/checkBackupFile';
import { restoreBackupFile } from '../../src/data/backup/restoreBackupFile';
import { openStore } from '../../src/data/openStore';
import { getBackupErrorMessage } from '../../src/i18n/getBackupErrorMessage';
import { createNodeServices } from '../node/createNodeServices';

async function restoreIntoEmptyStore(file) {
  const services = createNodeServices();
  try {
    const store = { ...services, repositories: await openStore(services) };
    const { counts } = await restoreBackupFile(store, await checkBackupFile(store, file));
    return counts;
  } finally {
    services.dispose();
  }
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

async function runCommand(args) {
  if (args.length !== 1) {
    reportFailure('Usage: npm run backup:restore -- FILE');
    return;
  }
  // npm runs a script in the project's root, and puts the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', args[0]);
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) {
    reportFailure(`There is no file at ${filePath}.`);
    return;
  }
  try {
    console.log(
      JSON.stringify(await restoreIntoEmptyStore({ path: filePath, byteSize: stats.size })),
    );
  } catch (error) {
    reportFailure(getBackupErrorMessage(error));
  }
}

runCommand(process.argv.slice(2));
