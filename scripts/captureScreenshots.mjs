// Usage: npm run capture:screenshots -- [scene file name ...]
// Plays the scenes of scripts/screenshots/ on the demo data. Each capture is saved light and dark at
// two sizes and checked with axe. A console warning or a serious axe finding fails the run.
import { readdir } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import { PALETTES } from '@secantly/domain/design/palettes.js';
import axe from 'axe-core';

import { DEMO_TIME_ZONE } from '../server/dev/seed/demoAccounts.js';
import { seedDemoData } from '../server/dev/seed/seedDemoData.js';
import {
  PHONE_VIEWPORT,
  SMALL_PHONE_VIEWPORT,
  startPreview,
} from '../test/e2e/support/startPreview.mjs';

const SCENE_DIRECTORY = new URL('./screenshots/', import.meta.url);
const ANIMATION_DURATION_MS = 700;
const REPAINT_DURATION_MS = 350;
const MAX_SCHEME_TRY_COUNT = 5;

async function findAxeViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ iframes: false }));
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

function hasBackground(color) {
  const { style } = document.createElement('div');
  style.color = color;
  return [...document.querySelectorAll('#root div')].some(
    (element) => element.style.backgroundColor === style.color,
  );
}

/** The preview can miss a change that coincides with a render, so the change is then repeated. */
async function setColorScheme(page, colorScheme) {
  const otherScheme = colorScheme === 'dark' ? 'light' : 'dark';
  for (let tryCount = 0; tryCount < MAX_SCHEME_TRY_COUNT; tryCount += 1) {
    await page.emulateMedia({ colorScheme });
    await sleep(REPAINT_DURATION_MS);
    if (!(await page.evaluate(hasBackground, PALETTES[otherScheme].background))) return;
    await page.emulateMedia({ colorScheme: otherScheme });
    await sleep(REPAINT_DURATION_MS);
  }
  throw new Error(`The page did not change to colorScheme ${colorScheme}`);
}

async function saveScreenshots(page, name) {
  for (const viewport of [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT]) {
    await page.setViewportSize(viewport);
    await sleep(ANIMATION_DURATION_MS);
    for (const colorScheme of ['dark', 'light']) {
      await setColorScheme(page, colorScheme);
      await page.screenshot({ path: `screenshots/${viewport.width}-${colorScheme}/${name}.png` });
    }
  }
}

async function playScene(preview, sceneName) {
  const { default: play } = await import(new URL(`${sceneName}.mjs`, SCENE_DIRECTORY));
  const phones = [];
  const problems = [];
  let captureCount = 0;

  async function openPhone(options) {
    phones.push(await preview.openPhone({ timezoneId: DEMO_TIME_ZONE, ...options }));
    return phones.at(-1);
  }

  async function capture(page, captureName) {
    const name = `${sceneName}-${String((captureCount += 1)).padStart(2, '0')}-${captureName}`;
    await saveScreenshots(page, name);
    problems.push(...(await findAxeViolations(page)).map((violation) => `${name}: ${violation}`));
  }

  await play({ server: preview.server, openPhone, capture }).catch(async (error) => {
    await phones.at(-1)?.page.screenshot({ path: `screenshots/${sceneName}-failure.png` });
    problems.push(error.stack);
  });
  await Promise.all(phones.map(({ page }) => page.context().close()));
  console.log(`${sceneName}: ${captureCount} captures`);
  return [...problems, ...new Set(phones.flatMap(({ consoleProblems }) => consoleProblems))];
}

const allSceneNames = (await readdir(SCENE_DIRECTORY)).map((name) => name.replace('.mjs', ''));
const sceneNames = process.argv.length > 2 ? process.argv.slice(2) : allSceneNames;

// Each scene has its own database, so none depends on what another has done.
for (const sceneName of sceneNames) {
  const preview = await startPreview();
  try {
    await seedDemoData(preview.server.context);
    for (const problem of await playScene(preview, sceneName)) {
      console.error(problem);
      process.exitCode = 1;
    }
  } finally {
    await preview.stop();
  }
}
