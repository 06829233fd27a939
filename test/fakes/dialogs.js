/** Confirms unless a test queued another answer. `confirmations` lists what was asked. */
export function createFakeDialogs() {
  const answerQueue = [];
  const confirmations = [];
  return {
    confirmations,
    queueAnswer(isConfirmed) {
      answerQueue.push(isConfirmed);
    },
    async confirm(options) {
      confirmations.push(options);
      return answerQueue.shift() ?? true;
    },
  };
}
