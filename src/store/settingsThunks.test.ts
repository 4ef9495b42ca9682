import { buildAllowance, buildSettings } from '../../test/builders';
import { openTestStore } from '../../test/openTestStore';
import { selectAllowanceAmount, selectAllowances, selectSettings } from './settingsSelectors';
import { changeSettings, removeAllowance, setAllowance } from './settingsThunks';

const defaults = { language: 'system', defaultCurrency: 'EUR' };

it('has no Settings record until a setting changes', async () => {
  const { store } = await openTestStore();
  expect(selectSettings(store.getState())).toBeUndefined();
});

it('creates the Settings record from the defaults on the first change', async () => {
  const { store } = await openTestStore();
  store.dispatch(changeSettings({ language: 'de-CH' }, defaults));
  expect(selectSettings(store.getState())).toMatchObject({
    id: 'settings',
    language: 'de-CH',
    defaultCurrency: 'EUR',
    isDirty: true,
  });
});

it('ignores the defaults once the Settings record exists', async () => {
  const { store } = await openTestStore({ records: [buildSettings({ defaultCurrency: 'JPY' })] });
  store.dispatch(changeSettings({ language: 'de-CH' }, defaults));
  expect(selectSettings(store.getState()).defaultCurrency).toBe('JPY');
});

it('lists one allowance per currency, in code order', async () => {
  const { store } = await openTestStore({ records: [buildAllowance({ currency: 'USD' })] });
  store.dispatch(setAllowance('EUR', '100'));
  store.dispatch(setAllowance('USD', '250'));
  expect(selectAllowances(store.getState())).toMatchObject([
    { id: 'EUR', monthlyAmount: '100' },
    { id: 'USD', monthlyAmount: '250' },
  ]);
});

it('has no amount for a removed allowance', async () => {
  const { store } = await openTestStore({ records: [buildAllowance()] });
  store.dispatch(removeAllowance('USD'));
  expect(selectAllowanceAmount(store.getState(), 'USD')).toBeNull();
});

it('sets an allowance again after its removal', async () => {
  const { store } = await openTestStore({ records: [buildAllowance({ deleted: true })] });
  store.dispatch(setAllowance('USD', '400'));
  expect(selectAllowanceAmount(store.getState(), 'USD')).toBe('400');
});
