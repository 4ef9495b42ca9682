import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';
import { createInstance } from 'i18next';

import { AppDriver } from '../../e2e/support/AppDriver';
import { VARIANTS } from './variants';

function readLocale(language) {
  return { translation: JSON.parse(readFileSync(`src/i18n/locales/${language}.json`, 'utf8')) };
}

/** The app's `t` for `language`, so that a scene finds its controls in every variant. */
function createTranslator(language) {
  return createInstance().init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: readLocale('en'), [language]: readLocale(language) },
    interpolation: { escapeValue: false },
  });
}

async function captureScene(page, scene, variant) {
  const app = new AppDriver(page);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });

  await app.open({ ...variant.options, ...scene.options }, scene.path);
  await scene.steps?.({ app, page, t: await createTranslator(variant.language ?? 'en') });
  await app.waitForIdle();
  await page.screenshot({ path: `screenshots/${scene.name}/${variant.name}.png` });

  await app.checkScreen();
  expect(app.listConsoleErrors(), 'console errors').toEqual([]);
}

/**
 * Captures each scene in every variant. A scene has a `name`, and optionally dev `options`, a
 * `path` to open, and `steps({ app, page, t })` that lead to the state to capture.
 */
export function defineScenes(scenes) {
  for (const variant of VARIANTS) {
    test.describe(variant.name, () => {
      test.use({ viewport: variant.viewport, colorScheme: variant.colorScheme ?? 'light' });
      for (const scene of scenes) {
        test(scene.name, { tag: `@${variant.name}` }, ({ page }) =>
          captureScene(page, scene, variant),
        );
      }
    });
  }
}
