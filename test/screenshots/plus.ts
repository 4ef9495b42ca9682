import { defineScenes } from './support/defineScenes';

const FIRST_ITEM_PATH = '/items/5a3b1e00-0000-4000-8000-000000000001';
const PLUS_OPTIONS = { data: 'sample', entitlement: 'yearly' };

/** Steps that press the buttons whose labels have the translation `keys`, in order. */
function pressButtons(...keys) {
  return async ({ page, t }) => {
    for (const key of keys) {
      await page.getByRole('button', { name: t(key, { price: '$14.99' }), exact: true }).click();
    }
  };
}

const OPEN_CAMERA = ['detail.edit', 'photo.add', 'photo.take'];
const TAKE_PHOTO = [...OPEN_CAMERA, 'photo.camera.shutter'];

defineScenes([
  { name: 'paywall', path: '/plus' },
  { name: 'paywall-loading', path: '/plus', options: { billing: 'pending' } },
  { name: 'paywall-offline', path: '/plus', options: { billing: 'offline' } },
  { name: 'paywall-unavailable', path: '/plus', options: { billing: 'unavailable' } },
  { name: 'paywall-lapsed', path: '/plus', options: { entitlement: 'lapsed' } },
  { name: 'paywall-subscribed', path: '/plus', options: PLUS_OPTIONS },
  {
    name: 'paywall-failed',
    path: '/plus',
    options: { billing: 'fail' },
    steps: pressButtons('plus.plans.yearly.purchase'),
  },
  { name: 'paywall-nothing-to-restore', path: '/plus', steps: pressButtons('plus.restore') },
  {
    name: 'photo-denied',
    path: FIRST_ITEM_PATH,
    options: { ...PLUS_OPTIONS, permission: 'denied' },
    steps: pressButtons(...OPEN_CAMERA),
  },
  {
    name: 'photo-camera',
    path: FIRST_ITEM_PATH,
    options: PLUS_OPTIONS,
    steps: pressButtons(...OPEN_CAMERA),
  },
  {
    name: 'photo-review',
    path: FIRST_ITEM_PATH,
    options: PLUS_OPTIONS,
    steps: pressButtons(...TAKE_PHOTO),
  },
  {
    name: 'photo-detail',
    path: FIRST_ITEM_PATH,
    options: PLUS_OPTIONS,
    steps: pressButtons(...TAKE_PHOTO, 'photo.camera.use', 'common.save'),
  },
  { name: 'share-card', path: `${FIRST_ITEM_PATH}/share`, options: { data: 'sample' } },
  { name: 'share-card-stress', path: `${FIRST_ITEM_PATH}/share`, options: { data: 'stress' } },
]);
