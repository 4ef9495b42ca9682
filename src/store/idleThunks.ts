import { toCalendarDate } from '@/domain/dates';
import { getLatestUsageDate } from '@/domain/items';
import type { Item } from '@/domain/records';

import { selectStatusEvents } from './itemSelectors';
import { changeItemStatus } from './itemThunks';
import { deleteRecord, updateRecord } from './recordThunks';
import type { AppThunk } from './rootReducer';

/** Marks an active item idle from today. Returns a function that undoes it, history included. */
export function markItemIdle(item: Item): AppThunk<() => void> {
  return (dispatch, getState, { clock }) => {
    const date = getLatestUsageDate(item, toCalendarDate(clock.now()));
    dispatch(changeItemStatus(item, { status: 'idle', date, proceeds: null }));
    const [idleEvent] = selectStatusEvents(getState(), item.id).slice(-1);
    return () => {
      dispatch(updateRecord(item, { status: item.status, statusDate: item.statusDate }));
      if (idleEvent) dispatch(deleteRecord(idleEvent));
    };
  };
}
