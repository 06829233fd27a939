const extractWords = text => text?.match(/w\d+/g) ?? [];

/** Records every word that a writer commits, and every word that a writer sees and deletes. */
export function createLedger() {
  const requiredWords = new Set();
  let wordCount = 0;
  return {
    purgedAttachmentIds: new Set(),
    createWord() {
      wordCount += 1;
      requiredWords.add(`w${wordCount}`);
      return `w${wordCount}`;
    },
    markDeleted: text =>
      extractWords(text).forEach(word => requiredWords.delete(word)),
    listLostWords(texts) {
      const presentWords = new Set(texts.flatMap(extractWords));
      return [...requiredWords].filter(word => !presentWords.has(word));
    },
  };
}
