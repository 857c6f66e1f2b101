/**
 * A block is a strip of the content area that is never split:
 * - `height`, and `svg` drawn from its top left corner
 * - `spaceBefore`: the gap above it, dropped at the top of a page
 * - `keepWithNext`: no page break directly after it
 * - `continuation`: blocks repeated above it when it starts a page, such as a table's header
 */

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

function getTotalHeight(blocks) {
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

  function breakPageUnlessFitting(nextBlocks) {
    if (usedHeight > 0 && usedHeight + getTotalHeight(nextBlocks) > pageHeight) {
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
