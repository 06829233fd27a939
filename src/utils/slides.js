function isSlideHeading(block) {
  return block.type === 'heading' && block.content.level === 1;
}

/** False for a text block or formula that holds only white space. */
export function hasBlockContent({content}) {
  return Boolean(
    content.text?.trim() ||
    content.attachmentId ||
    content.targetId ||
    content.url,
  );
}

/**
 * Splits `blocks` into slides `{id, heading, blocks}`, one per level-1 heading.
 * The first slide has no heading: it holds the title and the blocks before the
 * first heading, and is omitted when it has neither. Empty blocks are dropped;
 * a document with no other block has no slides.
 */
export function splitIntoSlides(title, blocks) {
  const contentBlocks = blocks.filter(hasBlockContent);
  if (contentBlocks.length === 0) {
    return [];
  }
  const slides = [{id: 'title', heading: null, blocks: []}];
  for (const block of contentBlocks) {
    if (isSlideHeading(block)) {
      slides.push({id: block.id, heading: block, blocks: []});
    } else {
      slides.at(-1).blocks.push(block);
    }
  }
  return title.trim() || slides[0].blocks.length > 0 ? slides : slides.slice(1);
}
