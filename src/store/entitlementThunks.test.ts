import { openTestStore } from '../../test/openTestStore';
import { refreshEntitlement } from './entitlementThunks';
import { preferencesChanged } from './preferencesSlice';

const FREE = { tier: 'free', expiresAt: null };
const LIFETIME = { tier: 'lifetime', expiresAt: null };

it('keeps a purchase that completes while the refresh is pending', async () => {
  const { store } = await openTestStore();
  const refresh = store.dispatch(refreshEntitlement({ getEntitlement: async () => FREE }));
  store.dispatch(preferencesChanged({ entitlement: LIFETIME }));
  await refresh;
  expect(store.getState().preferences.entitlement).toEqual(LIFETIME);
});

it('leaves the state untouched when the entitlement is the same', async () => {
  const { store } = await openTestStore();
  const state = store.getState();
  await store.dispatch(refreshEntitlement({ getEntitlement: async () => FREE }));
  expect(store.getState()).toBe(state);
});
