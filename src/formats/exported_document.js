/**
 * Returns a document bundle as the writer sees it, for Markdown and print:
 * without cleared items, and with each link to a document under its current
 * title. `targets` maps a document id to its {displayTitle}.
 */
export function buildVisibleDocument({document, blocks}, targets) {
  const refreshLinkTitle = block => {
    const target = targets.get(block.content.targetId);
    return target
      ? {...block, content: {...block.content, text: target.displayTitle}}
      : block;
  };
  return {
    ...document,
    blocks: blocks
      .filter(block => !block.content.cleared)
      .map(refreshLinkTitle),
  };
}

/** Gives each block the `content.path` that `getPath(content)` returns for it. */
export const addBlockPaths = (document, getPath) => ({
  ...document,
  blocks: document.blocks.map(block => ({
    ...block,
    content: {...block.content, path: getPath(block.content)},
  })),
});

/** Returns the attachments that `blocks` refer to, once each and in block order. */
export function getReferencedAttachments(blocks, attachmentsById) {
  const ids = new Set(
    blocks.flatMap(block => block.content.attachmentId ?? []),
  );
  const attachments = [...ids].flatMap(id => attachmentsById.get(id) ?? []);
  return {attachments, referenceCount: ids.size};
}
