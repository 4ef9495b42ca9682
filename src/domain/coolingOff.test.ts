import { TODAY, buildCoolingEntry } from '../../test/builders';
import {
  calculateCoolingTotals,
  calculateWaitProgress,
  getCoolingState,
  getExtendedWait,
  groupEntries,
} from './coolingOff';

describe('getCoolingState', () => {
  it.each([
    ['waiting', '2027-01-11', 'waiting'],
    ['waiting', '2027-01-10', 'ready'],
    ['waiting', '2026-12-21', 'ready'],
    ['ready', '2027-01-11', 'waiting'],
    ['skipped', '2027-01-10', 'skipped'],
    ['bought', '2027-01-11', 'bought'],
  ])('maps stored state %s with decideAfter %s to %s', (state, decideAfter, expectedState) => {
    expect(getCoolingState(buildCoolingEntry({ state, decideAfter }), TODAY)).toBe(expectedState);
  });
});

describe('calculateWaitProgress', () => {
  const entry = buildCoolingEntry({ addedAt: '2027-01-01', decideAfter: '2027-01-31' });

  it('counts the elapsed and the remaining days', () => {
    expect(calculateWaitProgress(entry, '2027-01-10')).toEqual({
      elapsedDayCount: 9,
      remainingDayCount: 21,
      ratio: 0.3,
    });
  });

  it('stops at 0 remaining days after decideAfter', () => {
    expect(calculateWaitProgress(entry, '2027-02-20')).toMatchObject({
      remainingDayCount: 0,
      ratio: 1,
    });
  });

  it('stays at 0 elapsed days when addedAt is after today', () => {
    expect(calculateWaitProgress(entry, '2026-12-31')).toMatchObject({
      elapsedDayCount: 0,
      ratio: 0,
    });
  });
});

describe('getExtendedWait', () => {
  it('counts from today for an entry that was ready 20 days ago', () => {
    const entry = buildCoolingEntry({ addedAt: '2026-11-21', decideAfter: '2026-12-21' });
    expect(getExtendedWait(entry, 7, TODAY)).toEqual({ decideAfter: '2027-01-17', waitDays: 57 });
  });

  it('counts from decideAfter for a waiting entry', () => {
    const entry = buildCoolingEntry({ addedAt: '2027-01-01', decideAfter: '2027-01-31' });
    expect(getExtendedWait(entry, 7, TODAY)).toEqual({ decideAfter: '2027-02-07', waitDays: 37 });
  });

  it('caps waitDays at 365 without shortening the wait', () => {
    const entry = buildCoolingEntry({ addedAt: '2026-01-10', decideAfter: '2027-01-10' });
    expect(getExtendedWait(entry, 30, TODAY)).toEqual({ decideAfter: '2027-02-09', waitDays: 365 });
  });
});

describe('groupEntries', () => {
  const groups = groupEntries(
    [
      buildCoolingEntry({ name: 'Desk', decideAfter: '2027-01-28' }),
      buildCoolingEntry({ name: 'Drone', state: 'skipped', decidedAt: '2027-01-02' }),
      buildCoolingEntry({ name: 'Lamp', decideAfter: '2027-01-10' }),
      buildCoolingEntry({ name: 'Boots', decideAfter: '2027-01-14', currency: 'EUR' }),
      buildCoolingEntry({ name: 'Shoes', state: 'bought', decidedAt: '2027-01-08' }),
      buildCoolingEntry({ name: 'Tent', decideAfter: '2027-01-03' }),
    ],
    TODAY,
  );

  it('lists the ready entries, earliest first', () => {
    expect(groups.ready.map(({ name }) => name)).toEqual(['Tent', 'Lamp']);
  });

  it('lists the waiting entries of every currency, earliest first', () => {
    expect(groups.waiting.map(({ name }) => name)).toEqual(['Boots', 'Desk']);
  });

  it('lists the decided entries, latest first', () => {
    expect(groups.decided.map(({ name }) => name)).toEqual(['Shoes', 'Drone']);
  });
});

it('totals the undecided and the skipped entries of one currency', () => {
  const entries = [
    buildCoolingEntry({ price: '0.1' }),
    buildCoolingEntry({ price: '0.2', decideAfter: '2027-01-02' }),
    buildCoolingEntry({ price: '50', state: 'skipped' }),
    buildCoolingEntry({ price: '70', state: 'bought' }),
    buildCoolingEntry({ price: '900', currency: 'EUR' }),
  ];
  expect(calculateCoolingTotals(entries, 'USD')).toEqual({
    onHold: { entryCount: 2, amount: '0.3' },
    skipped: { entryCount: 1, amount: '50' },
  });
});
