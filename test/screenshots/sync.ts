import { API_URL } from '../e2e/support/environment';
import { enterText, press, pressRow } from '../e2e/support/userActions';
import { defineScenes } from './support/defineScenes';
import { createPressSteps } from './support/steps';

/** A scene that starts on the Cloud sync screen after the first sync of the sample data. */
function buildScene(name, steps) {
  return {
    name,
    options: { data: 'sample', api: API_URL },
    path: '/settings/sync',
    async steps({ app, page, t }) {
      const waitForStatus = (status) =>
        page.getByRole('heading', { name: t(`sync.status.${status}`) }).waitFor();
      await waitForStatus('upToDate');
      await steps({ app, page, t, waitForStatus });
    },
  };
}

async function linkTablet({ page, t }) {
  const [response] = await Promise.all([
    page.waitForResponse((candidate) => candidate.status() === 201),
    press(page, t('sync.link.title')),
  ]);
  const data = { name: 'iPad Air', linkCode: (await response.json()).code };
  await page.request.post(`${API_URL}/devices`, { data });
  await page.getByRole('heading', { name: /iPad Air/ }).waitFor();
}

function respondWith({ app, page }, pathPattern, status) {
  app.allowConsoleError(new RegExp(`status of ${status}`));
  return page.route(`${API_URL}${pathPattern}`, (route) => route.fulfill({ status, json: {} }));
}

async function toggleSync({ page }) {
  await page.getByRole('switch').click();
}

defineScenes([
  { name: 'sync-not-set-up', path: '/settings/sync' },
  buildScene('sync', async (context) => {
    await linkTablet(context);
    await press(context.page, context.t('common.done'));
  }),
  buildScene('sync-link-code', async ({ page, t }) => {
    await press(page, t('sync.link.title'));
    await page.getByText(/^[0-9A-Z]{4}-[0-9A-Z]{4}$/).waitFor();
  }),
  buildScene('sync-linked', linkTablet),
  buildScene('sync-enter-code', async ({ app, page, t }) => {
    await press(page, t('sync.join.title'));
    await app.waitForIdle();
    await enterText(page, t('sync.join.field'), '7KQ4-M2');
    await press(page, t('sync.join.submit'));
  }),
  buildScene('sync-recovery-code', async ({ page, t }) => {
    await pressRow(page, t('sync.recovery.title'));
    await press(page, t('sync.recovery.create'));
    await page.getByText(t('sync.recovery.shownOnce')).waitFor();
  }),
  buildScene('sync-delete', createPressSteps('sync.delete.action')),
  buildScene('sync-off', toggleSync),
  buildScene('sync-paused', async ({ page, waitForStatus }) => {
    await page.context().setOffline(true);
    await waitForStatus('paused');
  }),
  buildScene('sync-relink', async (context) => {
    await respondWith(context, '/sync/pull*', 401);
    // Turning sync off and on starts a cycle.
    await toggleSync(context);
    await toggleSync(context);
    await context.waitForStatus('relinkRequired');
  }),
]);
