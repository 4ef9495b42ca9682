import {
  CHILD_RECORD_TYPES,
  ROOT_RECORD_TYPES,
  isChildRecord,
  type AppRecord,
  type ChildRecord,
  type RecordOfType,
  type RootRecord,
} from '@/domain/records';

const PAGE_SIZE = 100;

/** One item's records of one type. Each page is one storage value; no record changes page. */
export type Pages<R extends ChildRecord = ChildRecord> = readonly (readonly R[])[];

/** Root records by `id`, and pages of child records by `itemId`. Tombstones are included. */
export type RecordsState = {
  readonly [Type in RootRecord['type']]: Readonly<Record<string, RecordOfType<Type>>>;
} & {
  readonly [Type in ChildRecord['type']]: Readonly<Record<string, Pages<RecordOfType<Type>>>>;
};

export function createEmptyRecords(): RecordsState {
  return {
    item: {},
    coolingEntry: {},
    allowance: {},
    settings: {},
    usageRecord: {},
    statusEvent: {},
    extraCost: {},
  };
}

/** Replaces records in place by `id` and appends the others. Untouched pages keep their identity. */
function upsertIntoPages(pages: Pages, recordsById: ReadonlyMap<string, ChildRecord>): Pages {
  const newRecords = new Map(recordsById);
  const nextPages = pages.map((page) => {
    if (!page.some(({ id }) => recordsById.has(id))) return page;
    for (const { id } of page) newRecords.delete(id);
    return page.map((record) => recordsById.get(record.id) ?? record);
  });
  if (newRecords.size === 0) return nextPages;

  const lastPage = nextPages[nextPages.length - 1];
  const openPage = lastPage && lastPage.length < PAGE_SIZE ? nextPages.pop() : undefined;
  const tail = [...(openPage ?? []), ...newRecords.values()];
  for (let start = 0; start < tail.length; start += PAGE_SIZE) {
    nextPages.push(tail.slice(start, start + PAGE_SIZE));
  }
  return nextPages;
}

function upsertChildRecords(
  pagesByItemId: Readonly<Record<string, Pages>>,
  records: readonly ChildRecord[],
): Record<string, Pages> {
  const recordsByItemId = new Map<string, Map<string, ChildRecord>>();
  for (const record of records) {
    const recordsById = recordsByItemId.get(record.itemId) ?? new Map<string, ChildRecord>();
    recordsByItemId.set(record.itemId, recordsById.set(record.id, record));
  }
  const nextPagesByItemId = { ...pagesByItemId };
  for (const [itemId, recordsById] of recordsByItemId) {
    nextPagesByItemId[itemId] = upsertIntoPages(pagesByItemId[itemId] ?? [], recordsById);
  }
  return nextPagesByItemId;
}

/** Stores `records` as given. Of two with one `type` and `id`, the later in the array is kept. */
export function upsertRecords(state: RecordsState, records: readonly AppRecord[]): RecordsState {
  let nextState = state;
  for (const type of ROOT_RECORD_TYPES) {
    const entries = records
      .filter((record) => record.type === type)
      .map((record) => [record.id, record]);
    if (entries.length === 0) continue;
    nextState = { ...nextState, [type]: { ...state[type], ...Object.fromEntries(entries) } };
  }
  for (const type of CHILD_RECORD_TYPES) {
    const children = records.filter((record): record is ChildRecord => record.type === type);
    if (children.length === 0) continue;
    nextState = { ...nextState, [type]: upsertChildRecords(state[type], children) };
  }
  return nextState;
}

/**
 * Returns a function that finds the stored version of a record, tombstones included. It indexes
 * each item's pages on first use, so looking up a batch takes linear time.
 */
export function createRecordLookup(
  state: RecordsState,
): <R extends AppRecord>(record: R) => R | undefined {
  const indexesByPages = new Map<Pages, Map<string, ChildRecord>>();

  function findChildRecord({ type, itemId, id }: ChildRecord): ChildRecord | undefined {
    const pages: Pages | undefined = state[type][itemId];
    if (!pages) return undefined;
    const index =
      indexesByPages.get(pages) ?? new Map(pages.flat().map((record) => [record.id, record]));
    indexesByPages.set(pages, index);
    return index.get(id);
  }

  function findRecord(record: AppRecord): AppRecord | undefined {
    return isChildRecord(record) ? findChildRecord(record) : state[record.type][record.id];
  }

  return <R extends AppRecord>(record: R) => findRecord(record) as R | undefined;
}

/** Every record, tombstones included; root records first. */
export function listAllRecords(state: RecordsState): AppRecord[] {
  return [
    ...ROOT_RECORD_TYPES.flatMap((type) => Object.values<AppRecord>(state[type])),
    ...CHILD_RECORD_TYPES.flatMap((type) => Object.values<Pages>(state[type]).flat(2)),
  ];
}
