/** Returns the document's unfinished drawing or formula, or null. */
export async function getComposerDraft(reader, documentId) {
  const row = await reader.getFirst(
    'SELECT draft FROM composerDrafts WHERE documentId = ?',
    [documentId],
  );
  return row ? JSON.parse(row.draft) : null;
}

/** Replaces the document's composer draft. A null `draft` deletes it. */
export const setComposerDraft = (transaction, documentId, draft) =>
  draft
    ? transaction.run(
        'INSERT OR REPLACE INTO composerDrafts (documentId, draft) VALUES (?, ?)',
        [documentId, JSON.stringify(draft)],
      )
    : transaction.run('DELETE FROM composerDrafts WHERE documentId = ?', [
        documentId,
      ]);
