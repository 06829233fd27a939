import {runSimulation} from './simulation/simulation';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 0);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 60);
const SEEDS = Array.from(
  {length: SEED_COUNT},
  (_, index) => FIRST_SEED + index,
);

test.each(SEEDS)(
  'seed %i converges without a lost word, duplicate or false conflict',
  async seed => {
    expect(await runSimulation(seed)).toEqual([]);
  },
);
