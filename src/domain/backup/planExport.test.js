import fc from 'fast-check';
import { buildPractice } from '../../../test/backup/buildPractice';
import { ARRAY_NAMES, MAX_BACKUP_BYTE_SIZE } from './backupFormat';
import { collectRecords, createInventory } from './inventory';
import { planSelectionExport, planSplitExport } from './planExport';
import { validateReferences } from './references';

const MB = 1_000_000;

/** Returns the media size whose base64 occupies `megabytes`. */
const toMediaByteSize = megabytes => megabytes * MB * 0.75;

function buildHorseShape(clientIndex, ...visitMegabytes) {
  return { clientIndex, visits: visitMegabytes.map(megabytes => [toMediaByteSize(megabytes)]) };
}

function splitPractice(shape) {
  const plan = planSplitExport(createInventory(buildPractice(shape)));
  return { plan, files: plan.files.map(file => collectRecords(file.bundles)) };
}

const getNames = records => records.map(record => record.name);

describe('a split of horses that each fit in a file', () => {
  const shape = fc.record({
    clientCount: fc.nat(4),
    horses: fc.array(
      fc.record({
        clientIndex: fc.nat(4),
        visits: fc.array(fc.array(fc.nat(30 * MB), { maxLength: 3 }), { maxLength: 4 }),
      }),
      { minLength: 1, maxLength: 20, size: 'max' },
    ),
    modelByteSizes: fc.array(fc.nat(300 * MB), { maxLength: 3 }),
  });
  const assertForAllShapes = check =>
    fc.assert(fc.property(shape, check), { seed: 6, numRuns: 50 });

  test('keeps each file within the limit', () => {
    assertForAllShapes(practiceShape => {
      for (const file of splitPractice(practiceShape).plan.files) {
        expect(file.byteSize).toBeLessThanOrEqual(MAX_BACKUP_BYTE_SIZE);
      }
    });
  });

  test('holds every record, and repeats only clients', () => {
    assertForAllShapes(practiceShape => {
      const { records } = buildPractice(practiceShape);
      const { files } = splitPractice(practiceShape);
      for (const arrayName of ARRAY_NAMES) {
        const ids = files.flatMap(file => file[arrayName].map(record => record.id));
        expect(new Set(ids).size).toBe(records[arrayName].length);
        expect(arrayName === 'clients' || ids.length === new Set(ids).size).toBe(true);
      }
    });
  });
});

test("keeps a client's horses together where they fit", () => {
  const horses = [0, 1, 0, 1].map(clientIndex => buildHorseShape(clientIndex, 200));
  const { files } = splitPractice({ clientCount: 2, horses });
  expect(files.map(file => getNames(file.horses))).toEqual([
    ['Horse 1', 'Horse 3'],
    ['Horse 2', 'Horse 4'],
  ]);
});

test('repeats a client in each file that holds one of its horses', () => {
  const horses = [buildHorseShape(0, 300), buildHorseShape(0, 300)];
  const { files } = splitPractice({ clientCount: 1, horses });
  expect(files.map(file => getNames(file.clients))).toEqual([['Client 1'], ['Client 1']]);
});

describe('a horse that alone is over the limit', () => {
  const splitHorse = (...visitMegabytes) =>
    splitPractice({ clientCount: 1, horses: [buildHorseShape(0, ...visitMegabytes)] });

  test('is divided into consecutive visits', () => {
    const { files } = splitHorse(200, 200, 200);
    expect(files.map(file => file.visits.map(visit => visit.visitDate))).toEqual([
      ['2026-01-01', '2026-01-02'],
      ['2026-01-03'],
    ]);
  });

  test('leaves no reference to another file', () => {
    const { files } = splitHorse(200, 200, 200);
    expect(() => files.forEach(validateReferences)).not.toThrow();
  });

  test('keeps a comparison whose tracings share a file', () => {
    const { plan, files } = splitHorse(200, 200, 200);
    expect(files[0].comparisons).toHaveLength(1);
    expect(plan.dividedHorses).toMatchObject([{ name: 'Horse 1', omittedCount: 0 }]);
  });

  test('reports a comparison that spans files as omitted', () => {
    const { plan, files } = splitHorse(300, 300);
    expect(files.flatMap(file => file.comparisons)).toEqual([]);
    expect(plan.dividedHorses).toMatchObject([{ name: 'Horse 1', omittedCount: 1 }]);
  });

  test('names a visit that no file can hold', () => {
    expect(() => splitHorse(10, 501)).toThrow(/backupVisitTooLarge.*Horse 1.*2026-01-02/);
  });
});

test('names a saddle model that no file can hold', () => {
  expect(() => splitPractice({ modelByteSizes: [400 * MB] })).toThrow('backupModelTooLarge');
});

test("a selection holds only its own horses' clients", () => {
  const horses = [buildHorseShape(0, 1), buildHorseShape(1, 1)];
  const inventory = createInventory(buildPractice({ clientCount: 3, horses }));
  const plan = planSelectionExport(inventory, new Set([inventory.horses[1].id]));
  expect(getNames(collectRecords(plan.files[0].bundles).clients)).toEqual(['Client 2']);
});
