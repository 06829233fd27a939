import {runSimulation} from './simulation/simulation';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 0);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 60);
// Each of these once duplicated a block or failed a cycle.
const REGRESSION_SEEDS = [1592, 2433, 3101, 4384];
const SEEDS = [
  ...Array.from({length: SEED_COUNT}, (_, index) => FIRST_SEED + index),
  ...REGRESSION_SEEDS,
];

test.each(SEEDS)(
  'seed %i converges without a lost word, duplicate or false conflict',
  async seed => {
    expect(await runSimulation(seed)).toEqual([]);
  },
);
