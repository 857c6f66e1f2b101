/**
 * A block is a strip of the content area that is never split:
 * - `height`, and `svg` drawn from its top left corner
 * - `spaceBefore`: the gap above it, dropped at the top of a page
 * - `keepWithNext`: no page break directly after it
 * - `sectionHeight`: on a section's first block, the height that is best kept on one page
 * - `continuation`: blocks repeated above it when it starts a page, such as a table's header
 */

// The greatest part of a page that is left empty to keep a section in one piece.
const MAX_EMPTY_FRACTION = 0.65;

function groupKeptBlocks(blocks) {
  const groups = [];
  blocks.forEach((block, index) => {
    if (blocks[index - 1]?.keepWithNext) {
      groups[groups.length - 1].push(block);
    } else {
      groups.push([block]);
    }
  });
  return groups;
}

export function getTotalHeight(blocks) {
  return blocks.reduce((total, block) => total + (block.spaceBefore ?? 0) + block.height, 0);
}

/**
 * Distributes `blocks` over pages of `pageHeight` and returns each page's `{block, y}` entries.
 * A run of kept blocks that is taller than a page breaks between blocks.
 */
export function paginateBlocks(blocks, pageHeight) {
  const pages = [[]];
  let usedHeight = 0;

  function placeBlock(block) {
    const page = pages[pages.length - 1];
    const y = page.length === 0 ? 0 : usedHeight + (block.spaceBefore ?? 0);
    page.push({ block, y });
    usedHeight = y + block.height;
  }

  // The first page is always filled, so that it holds more than a title.
  function isSectionDeferred({ sectionHeight, spaceBefore = 0 }) {
    const freeHeight = pageHeight - usedHeight - spaceBefore;
    const fitsOnlyNewPage = sectionHeight > freeHeight && sectionHeight <= pageHeight;
    return fitsOnlyNewPage && pages.length > 1 && freeHeight <= pageHeight * MAX_EMPTY_FRACTION;
  }

  function breakPageUnlessFitting(nextBlocks) {
    const isOverflowing = usedHeight > 0 && usedHeight + getTotalHeight(nextBlocks) > pageHeight;
    if (isOverflowing || isSectionDeferred(nextBlocks[0])) {
      pages.push([]);
      nextBlocks[0].continuation?.forEach(placeBlock);
    }
  }

  for (const group of groupKeptBlocks(blocks)) {
    breakPageUnlessFitting(group);
    placeBlock(group[0]);
    for (const block of group.slice(1)) {
      breakPageUnlessFitting([block]);
      placeBlock(block);
    }
  }
  return pages;
}
