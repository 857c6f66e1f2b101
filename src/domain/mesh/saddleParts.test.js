import { getTranslucentPartIds, SADDLE_PART_IDS } from './saddleParts';

test('selecting the billets uncovers them', () => {
  expect(getTranslucentPartIds('billets', false)).toContain('flaps');
});

test('selecting an outer part leaves the saddle opaque', () => {
  expect(getTranslucentPartIds('pommel', false)).toEqual([]);
});

test('the transparency toggle applies to every part', () => {
  expect(getTranslucentPartIds(null, true)).toEqual(SADDLE_PART_IDS);
});
