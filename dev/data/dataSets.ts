import { toCalendarDate } from '@/domain/dates';
import type { AppRecord, CalendarDate } from '@/domain/records';
import type { Clock, KeyValueStorage } from '@/services/types';
import { VERSION_KEY } from '@/store/persistence/storageFormat';

import type { DevOptions } from '../options';
import { generateRecords } from './generateRecords';
import { buildSampleRecords } from './sampleRecords';
import { seedStorage } from './seedStorage';
import { buildStressRecords } from './stressRecords';

type SeededDataSet = Exclude<DevOptions['data'], 'empty'>;

const RECORD_BUILDERS: Record<SeededDataSet, (today: CalendarDate) => AppRecord[]> = {
  sample: buildSampleRecords,
  stress: buildStressRecords,
  medium: (today) => generateRecords({ itemCount: 100, usageCount: 10_000, today }),
  large: (today) => generateRecords({ itemCount: 1_000, usageCount: 100_000, today }),
};

/** Does nothing when the app has already written to `storage`. */
export async function seedDataSet(
  dataSet: DevOptions['data'],
  storage: KeyValueStorage,
  clock: Clock,
): Promise<void> {
  if (dataSet === 'empty') return;
  const [versionEntry] = await storage.multiGet([VERSION_KEY]);
  if (versionEntry?.[1]) return;
  const records = RECORD_BUILDERS[dataSet](toCalendarDate(clock.now()));
  await seedStorage(storage, clock, { records });
}
