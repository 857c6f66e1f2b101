import fc from 'fast-check';
import { paginateBlocks } from './paginateBlocks';

const PAGE_HEIGHT = 100;

const getLayout = blocks =>
  paginateBlocks(blocks, PAGE_HEIGHT).map(page => page.map(({ block, y }) => `${block.svg}@${y}`));

test('drops the space before a block that starts a page', () => {
  const blocks = ['a', 'b', 'c'].map(svg => ({ svg, height: 45, spaceBefore: 10 }));
  expect(getLayout(blocks)).toEqual([['a@0', 'b@55'], ['c@0']]);
});

test('moves a kept block to the page of the next one', () => {
  const blocks = [
    { svg: 'text', height: 70 },
    { svg: 'heading', height: 20, keepWithNext: true },
    { svg: 'row', height: 20 },
  ];
  expect(getLayout(blocks)).toEqual([['text@0'], ['heading@0', 'row@20']]);
});

test.each([
  ['starts a new page when little room is left', 60, ['heading@0', 'body@10']],
  ['is split when much room is left', 30, ['body@0']],
])('a section that would fit on one page %s', (_, usedHeight, expected) => {
  const blocks = [
    { svg: 'cover', height: PAGE_HEIGHT },
    { svg: 'text', height: usedHeight },
    { svg: 'heading', height: 10, sectionHeight: 80 },
    { svg: 'body', height: 70 },
  ];
  expect(getLayout(blocks)[2]).toEqual(expected);
});

test('repeats the continuation at the top of a further page', () => {
  const continuation = [{ svg: 'header', height: 10 }];
  const blocks = ['a', 'b'].map(svg => ({ svg, height: 60, continuation }));
  expect(getLayout(blocks)).toEqual([['a@0'], ['header@0', 'b@10']]);
});

test('places every block once, in order and inside a page that is not empty', () => {
  const blockArbitrary = fc.record({
    height: fc.integer({ min: 0, max: PAGE_HEIGHT }),
    spaceBefore: fc.integer({ min: 0, max: 30 }),
    keepWithNext: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(blockArbitrary, { minLength: 1, maxLength: 40 }), blocks => {
      const pages = paginateBlocks(blocks, PAGE_HEIGHT);
      expect(pages.flat().map(entry => entry.block)).toEqual(blocks);
      expect(pages.flat().filter(({ block, y }) => y + block.height > PAGE_HEIGHT)).toEqual([]);
      expect(pages).not.toContainEqual([]);
    }),
    { seed: 20270110 },
  );
});
