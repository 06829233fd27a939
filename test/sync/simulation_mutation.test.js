import {runSimulation} from './simulation/simulation';

// Plain last-writer-wins, in place of the three-way merge.
jest.mock('../../src/sync/merge_record', () => ({
  mergeRecord: (type, {base, local, remote}) => {
    const isLocalUnchanged = JSON.stringify(local) === JSON.stringify(base);
    const isLocalLater = local === null || local.updatedAt > remote?.updatedAt;
    return {
      fields: isLocalLater && !isLocalUnchanged ? local : remote,
      losingBody: null,
    };
  },
}));

test('the simulation reports lost words when the merge is last-writer-wins', async () => {
  const violations = [];
  for (const seed of [0, 1, 2, 4, 5]) {
    violations.push(...(await runSimulation(seed)));
  }
  expect(violations).toContainEqual(expect.stringMatching(/^lost word/));
});
