import { readStoredState } from '@/store/persistence/readStoredState';
import { listAllRecords } from '@/store/recordsState';
import { fromWireRecord } from '@/sync/wireRecords';

import { Simulation, createRandom } from './Simulation';

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 200);
const OPERATION_COUNT = 100;
const SEEDS = Array.from({ length: RUN_COUNT }, (_value, index) => index + 1);

const originalRandom = Math.random;

afterEach(() => {
  jest.clearAllTimers();
  Math.random = originalRandom;
});

function sortRecords(records) {
  const getKey = ({ type, id }) => `${type}/${id}`;
  return [...records].sort((first, second) => (getKey(first) < getKey(second) ? -1 : 1));
}

it.each(SEEDS)('converges with every use exactly once, seed %i', async (seed) => {
  jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00.000Z') });
  Math.random = createRandom(seed);
  const simulation = new Simulation();

  await simulation.run(OPERATION_COUNT);

  const { devices, network, loggedUsageIds, interruptedUsageIds } = simulation;
  const records = sortRecords(network.server.listRecords(devices[0].token).map(fromWireRecord));
  for (const device of devices) {
    const storedState = await readStoredState(device.storage);
    expect(sortRecords(device.records)).toEqual(records);
    expect(sortRecords(listAllRecords(storedState.records))).toEqual(records);
  }

  const isSaved = (id) => !interruptedUsageIds.has(id);
  const usageIds = records.filter(({ type }) => type === 'usageRecord').map(({ id }) => id);
  expect(usageIds.filter(isSaved)).toEqual([...loggedUsageIds].filter(isSaved));
});
