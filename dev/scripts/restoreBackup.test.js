import { spawnSync } from 'node:child_process';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

function runRestoreCommand(filePath) {
  const args = ['run', '--silent', 'backup:restore', '--', filePath];
  return spawnSync('npm', args, { cwd: PROJECT_DIRECTORY, encoding: 'utf8' });
}

test('prints one JSON line of counts', () => {
  expect(runRestoreCommand('test/fixtures/version1/backup.json')).toMatchObject({
    status: 0,
    stdout:
      '{"clients":1,"horses":1,"visits":2,"measurements":3,"adjustments":1,"photos":3,' +
      '"tracings":3,"comparisons":1,"reports":1,"saddleModels":1}\n',
  });
});

test("prints the fitter's message and exits with status 1", () => {
  expect(runRestoreCommand('app.json')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('This is not a Witherline backup'),
  });
});
