import { readdirSync, rmSync } from 'node:fs';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { exportDocument, storePractice, writeBackupText } from '../../test/backup/storePractice';
import { renderScreen } from '../../test/renderScreen';
import { setUpTestStore } from '../../test/setUpTestStore';
import { pressControl } from '../../test/userActions';
import { getAbsolutePath } from '../data/media/mediaPaths';

// A limit of 100 kB lets two small horses need two files.
jest.mock('../domain/backup/backupFormat', () => ({
  ...jest.requireActual('../domain/backup/backupFormat'),
  MAX_BACKUP_BYTE_SIZE: 100_000,
}));

const store = setUpTestStore();

function storeHorses(horseCount) {
  const horses = Array(horseCount).fill({ clientIndex: 0, visits: [[45_000]] });
  return storePractice(store, { clientCount: 1, horses });
}

const findHeading = name => screen.findByRole('heading', { name });
const readLastBackupTime = () => store.repositories.preferences.get('lastCompleteBackupAt');
const listSharedEntries = () => readdirSync(`${store.fileSystem.cacheDirectory}/shared`);

async function pressButtons(...names) {
  for (const name of names) {
    await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
  }
}

async function openAndPress(...names) {
  await renderScreen('Backup', undefined, store);
  await pressButtons(...names);
}

describe('a backup that fits in one file', () => {
  let records;
  beforeEach(async () => {
    records = await storeHorses(1);
  });

  test('counts as the last backup once it is saved', async () => {
    await openAndPress('Export backup', 'Save to Files');
    await findHeading('Backup saved');
    const { exportedAt } = JSON.parse(store.documentPicker.savedFiles[0].bytes);
    expect(await readLastBackupTime()).toBe(exportedAt);
  });

  test('does not count when the save is cancelled', async () => {
    store.documentPicker.saveFile = jest.fn(async () => false);
    await openAndPress('Export backup', 'Save to Files');
    await waitFor(() => expect(store.documentPicker.saveFile).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Save to Files', busy: false });
    expect(await readLastBackupTime()).toBeNull();
  });

  test('can be saved again after a failed save', async () => {
    jest.spyOn(store.documentPicker, 'saveFile').mockRejectedValueOnce(new Error('I/O error'));
    await openAndPress('Export backup', 'Save to Files');
    await screen.findByText(/That did not work/);
    await pressButtons('Save to Files');
    expect(await findHeading('Backup saved')).toBeOnTheScreen();
  });

  test('is deleted from the cache after it is saved', async () => {
    await openAndPress('Export backup', 'Save to Files', 'Done');
    await waitFor(() => expect(listSharedEntries()).toEqual([]));
  });

  test('stays in the cache for the app that it was shared with', async () => {
    await openAndPress('Export backup', 'Share', 'Done');
    await screen.findByRole('button', { name: 'Export backup' });
    expect(await store.fileSystem.exists(store.sharing.sharedFiles[0].path)).toBe(true);
  });

  test('asks before it is left unsaved', async () => {
    await openAndPress('Export backup');
    await findHeading('Verified and ready to save');
    await pressButtons('Back');
    expect(await findHeading('Stop this export?')).toBeOnTheScreen();
  });

  test('reports a missing photo', async () => {
    rmSync(getAbsolutePath(store.fileSystem, records.photos[0].filePath));
    await openAndPress('Export backup');
    expect(await screen.findByText(/^1 photo or model file is missing/)).toBeOnTheScreen();
  });

  test('states how much storage to free', async () => {
    store.fileSystem.setFreeBytes(0);
    await openAndPress('Export backup');
    expect(await screen.findByText(/Free up \d+ kB more/)).toBeOnTheScreen();
  });
});

describe('a backup over the limit', () => {
  const FIRST_FILE_BUTTONS = [
    'Export backup',
    'Split into files',
    'Make file 1 of 2',
    'Save to Files',
  ];
  beforeEach(() => storeHorses(2));

  test('does not count while its set is unfinished', async () => {
    await openAndPress(...FIRST_FILE_BUTTONS);
    await findHeading('File 1 saved');
    expect(await readLastBackupTime()).toBeNull();
  });

  test('counts once the last file of its set is saved', async () => {
    await openAndPress(...FIRST_FILE_BUTTONS, 'Make file 2 of 2', 'Save to Files');
    await findHeading('Backup saved');
    expect(await readLastBackupTime()).not.toBeNull();
  });

  test('does not count when only a selection is saved', async () => {
    await openAndPress(/^Choose horses/);
    await pressControl('checkbox', /^Horse 2/);
    await pressButtons('Export selection', 'Save to Files');
    await findHeading('Selection saved');
    expect(await readLastBackupTime()).toBeNull();
  });

  test('blocks a selection that is also over the limit', async () => {
    await openAndPress(/^Choose horses/, 'Select all');
    expect(await screen.findByText(/Choose fewer horses/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export selection' })).toBeDisabled();
  });
});

describe('restore', () => {
  async function enqueueBackup(alterDocument = document => document) {
    await storeHorses(1);
    const { path } = writeBackupText(store, alterDocument(await exportDocument(store)));
    store.documentPicker.enqueueFiles([path]);
  }

  test('updates the estimate with what it added', async () => {
    await enqueueBackup();
    await openAndPress(/^Restore from a file/, 'Restore', 'Done');
    expect(await screen.findByLabelText('Horses: 2')).toBeOnTheScreen();
  });

  test('shows why a file was refused', async () => {
    await enqueueBackup(document => ({ ...document, clients: [] }));
    await openAndPress(/^Restore from a file/, 'Restore');
    expect(await screen.findByText(/horse 1 refers to a record that is not/)).toBeOnTheScreen();
  });

  test('warns when a part of a set is missing', async () => {
    await enqueueBackup(document => ({
      ...document,
      set: { id: 's', fileNumber: 2, fileCount: 3 },
    }));
    await openAndPress(/^Restore from a file/);
    expect(await screen.findByText('1 of 3 files in this set chosen')).toBeOnTheScreen();
  });

  test("deletes the picker's copy when it is left without restoring", async () => {
    await enqueueBackup();
    const pickFiles = jest.spyOn(store.documentPicker, 'pickFiles');
    await openAndPress(/^Restore from a file/);
    await findHeading('Ready to restore');
    await pressButtons('Back');
    const [{ path }] = await pickFiles.mock.results[0].value;
    await waitFor(async () => expect(await store.fileSystem.exists(path)).toBe(false));
  });
});
