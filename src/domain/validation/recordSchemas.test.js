import { recordSchemas } from './recordSchemas';

test('absent and null fields get their defaults', () => {
  expect(recordSchemas.horses.parse({ id: 'a1', name: 'Bramble', breed: null })).toMatchObject({
    clientId: null,
    breed: '',
    ageYears: null,
    notes: '',
  });
});

test('unknown and derived fields are dropped', () => {
  const model = recordSchemas.saddleModels.parse({
    id: 'm',
    name: 'Saddle',
    filePath: '../x',
    extra: 1,
  });
  expect(Object.keys(model)).toEqual(['id', 'name', 'source', 'byteSize', 'createdAt']);
});

test('a datetime is normalised to UTC', () => {
  const client = recordSchemas.clients.parse({
    id: 'c',
    name: 'Tom',
    createdAt: '2026-07-12T09:30:00+13:00',
  });
  expect(client.createdAt).toBe('2026-07-11T20:30:00.000Z');
});

test('a comparison without updatedAt was last saved when it was created', () => {
  const createdAt = '2026-07-12T09:30:00.000Z';
  const comparison = recordSchemas.comparisons.parse({
    id: 'c',
    horseId: 'h',
    tracingIds: ['a', 'b'],
    createdAt,
  });
  expect(comparison.updatedAt).toBe(createdAt);
});

test.each(['2026-02-30', '2026-2-3', '2026-02-03T00:00:00Z'])(
  '%p is not a visit date',
  visitDate => {
    expect(recordSchemas.visits.safeParse({ id: 'v', horseId: 'h', visitDate }).success).toBe(
      false,
    );
  },
);

test('a datetime is refused if its UTC form would not be accepted again', () => {
  const fields = { id: 'a', name: 'Bramble', createdAt: '9999-12-31T23:59:59-05:00' };
  expect(recordSchemas.horses.safeParse(fields).success).toBe(false);
});
