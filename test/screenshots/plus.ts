import { FIRST_ITEM_PATH } from '../e2e/support/sampleData';
import { press } from '../e2e/support/userActions';
import { defineScenes } from './support/defineScenes';
import { createPressSteps } from './support/steps';

const PLUS_OPTIONS = { data: 'sample', entitlement: 'yearly' };

const OPEN_CAMERA = ['detail.edit', 'photo.add', 'photo.take'];
const TAKE_PHOTO = [...OPEN_CAMERA, 'photo.camera.shutter'];

defineScenes([
  { name: 'paywall', path: '/plus' },
  { name: 'paywall-loading', path: '/plus', options: { billing: 'pending' } },
  { name: 'paywall-offline', path: '/plus', options: { billing: 'offline' } },
  { name: 'paywall-unavailable', path: '/plus', options: { billing: 'unavailable' } },
  { name: 'paywall-lapsed', path: '/plus', options: { entitlement: 'lapsed' } },
  {
    name: 'paywall-subscribed',
    path: '/settings',
    options: PLUS_OPTIONS,
    steps: ({ page }) => press(page, /^Wellworn Plus,.*2028/),
  },
  {
    name: 'paywall-failed',
    path: '/plus',
    options: { billing: 'fail' },
    steps: ({ page, t }) => press(page, t('plus.plans.yearly.purchase', { price: '$14.99' })),
  },
  { name: 'paywall-nothing-to-restore', path: '/plus', steps: createPressSteps('plus.restore') },
  {
    name: 'photo-denied',
    path: FIRST_ITEM_PATH,
    options: { ...PLUS_OPTIONS, permission: 'denied' },
    steps: createPressSteps(...OPEN_CAMERA),
  },
  {
    name: 'photo-camera',
    path: FIRST_ITEM_PATH,
    options: PLUS_OPTIONS,
    steps: createPressSteps(...OPEN_CAMERA),
  },
  {
    name: 'photo-review',
    path: FIRST_ITEM_PATH,
    options: PLUS_OPTIONS,
    steps: createPressSteps(...TAKE_PHOTO),
  },
  {
    name: 'photo-detail',
    path: FIRST_ITEM_PATH,
    options: PLUS_OPTIONS,
    steps: createPressSteps(...TAKE_PHOTO, 'photo.camera.use', 'common.save'),
  },
  { name: 'share-card', path: `${FIRST_ITEM_PATH}/share`, options: { data: 'sample' } },
  { name: 'share-card-stress', path: `${FIRST_ITEM_PATH}/share`, options: { data: 'stress' } },
]);
