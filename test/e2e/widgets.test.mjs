import assert from 'node:assert/strict';
import { after, afterEach, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { signUpUser } from '../../server/test/support/apiClient.js';
import { publishSampleQuestions } from '../../server/test/support/publishSampleQuestions.js';
import { signIn, waitForText } from './support/actions.mjs';
import { SMALL_PHONE_VIEWPORT, startPreview } from './support/startPreview.mjs';
import {
  dragFinger,
  dragThroughAngles,
  getDial,
  getSolid,
  getStepSlider,
  openWidgetQuestion,
  submitAnswer,
  tapOption,
  waitForQuestion,
  waitForSweep,
} from './support/widgetActions.mjs';

const IDLE_DURATION_MS = 500;
const MIN_GRAPH_HEIGHT = 130;
const SHEET_HANDLE_HEIGHT = 29;

const { server, openPhone, stop } = await startPreview();
const [angleQuestion, secantQuestion, solidQuestion] = await publishSampleQuestions(
  server.context.pool,
  {
    '30-radians': ['unit-circle/locate-from-ratio'],
    '10-limits': ['gradient-as-limit/slide-to-tangent'],
    '70-further-integration': ['volumes-of-revolution/washers'],
  },
);
let phone;

after(stop);
afterEach(async () => {
  await phone.page.context().close();
  assert.deepEqual(phone.consoleProblems, []);
});

/** `initScript` runs in every WebView page of the quiz. */
async function openQuestion(conceptTitle, initScript) {
  const { user } = await signUpUser(server);
  phone = await openPhone();
  if (initScript) await phone.page.addInitScript(initScript);
  await signIn(phone.page, user.email);
  await openWidgetQuestion(phone.page, conceptTitle);
  return phone.page;
}

const listPaths = (locator) =>
  locator.locator('path').evaluateAll((paths) => paths.map((path) => path.getAttribute('d')));

it('the point follows a finger round the unit circle, and its angle is graded offline', async () => {
  const page = await openQuestion('The unit circle');
  const { angleDegrees } = angleQuestion.correctAnswer;
  const initialPaths = await listPaths(getDial(page));
  await phone.goOffline();

  await dragThroughAngles(page, [0, 90, 180, angleDegrees], async () => {
    await waitForText(page, `${angleDegrees}°`);
    assert.notDeepEqual(await listPaths(getDial(page)), initialPaths);
  });
  await submitAnswer(page);

  await waitForText(page, '2 more in a row to move up');
});

it('a wrong angle is drawn beside the correct one, above the explanation', async () => {
  const page = await openQuestion('The unit circle');

  await dragThroughAngles(page, [100]);
  await submitAnswer(page);
  await waitForQuestion(page);

  const drawing = await page.getByRole('img', { name: /Chosen: 100 degrees/ }).boundingBox();
  const heading = await page.getByRole('heading', { name: 'Not quite' }).boundingBox();
  assert.ok(drawing.y > 0 && drawing.y + drawing.height < heading.y);
});

it('the tangent is drawn whole and legibly above the explanation on a small phone', async () => {
  const page = await openQuestion('Gradient as a limit');
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);

  await tapOption(page, secantQuestion, { isCorrect: false });
  await submitAnswer(page);
  await waitForQuestion(page);

  const graph = await page.getByRole('img', { name: /^Graph/ }).boundingBox();
  const caption = await page.getByText('What went wrong').boundingBox();
  assert.ok(graph.height >= MIN_GRAPH_HEIGHT);
  assert.ok(graph.y > 0 && graph.y + graph.height <= caption.y - SHEET_HANDLE_HEIGHT);
});

it('sliding h past 0 redraws the secant from the left', async () => {
  const page = await openQuestion('Gradient as a limit');
  const graph = page.getByRole('img', { name: /^Graph/ });
  const initialPaths = await listPaths(graph);

  await dragFinger(getStepSlider(page), [
    [0.95, 0.5],
    [0.3, 0.5],
  ]);
  await waitForText(page, /^h = −/);

  assert.notDeepEqual(await listPaths(graph), initialPaths);
  await tapOption(page, secantQuestion, { isCorrect: true });
  await submitAnswer(page);
  await waitForText(page, /^Tangent gradient/);
});

it('the solid is drawn when a finger spins it, and not while it is at rest', async () => {
  const page = await openQuestion('Volumes of revolution', () => {
    const { drawElements } = WebGL2RenderingContext.prototype;
    window.drawCount = 0;
    WebGL2RenderingContext.prototype.drawElements = function countDraw(...parameters) {
      window.drawCount += 1;
      drawElements.apply(this, parameters);
    };
  });
  const solid = getSolid(page);
  const getDrawCount = () => solid.evaluate(() => window.drawCount);
  await waitForSweep(page);
  const initialImage = await solid.screenshot();
  const initialDrawCount = await getDrawCount();
  await sleep(IDLE_DURATION_MS);
  assert.equal(await getDrawCount(), initialDrawCount);

  await dragFinger(solid, [
    [0.3, 0.4],
    [0.6, 0.6],
  ]);

  assert.ok(!initialImage.equals(await solid.screenshot()));
  assert.ok((await getDrawCount()) > initialDrawCount);
});

it('without WebGL the solid is a wireframe, and the question can be answered', async () => {
  const page = await openQuestion('Volumes of revolution', () => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await waitForSweep(page);
  assert.equal(await getSolid(page).locator('.curve').count(), 2);

  await tapOption(page, solidQuestion, { isCorrect: true });

  await waitForText(page, '2 more in a row to move up');
});
