// Runs SIMULATION_SEED_COUNT seeds (default 15). A failure's title names the seed that repeats it.
import * as fc from 'fast-check';

import { selectEnergy } from '@/hooks/useProgress';

import { createApiClient, signUpUser } from '../../server/test/support/apiClient';
import { findDistractor } from '../../server/test/support/attempts';
import { setUpTestServer } from '../support/setUpTestServer';
import { createSimulatedDevice, waitForTick } from './createSimulatedDevice';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 15);
const STEP_COUNT = 60;
const HOUR_MS = 3_600_000;
/** British clocks go forward two nights later. */
const START_TIME = Date.parse('2030-03-29T20:00:00Z');
const TIME_ZONES = ['Europe/London', 'Pacific/Kiritimati', 'America/Los_Angeles', 'Asia/Kolkata'];

const server = setUpTestServer();

const pickItem = (items, number) => items[number % items.length];

async function answerQuestion({ device, number, content, expectedAttempts }) {
  const student = device.getStudent();
  const { progress } = student?.progressStore.getState() ?? {};
  if (!progress) return;
  const mistake = number % 3 === 0 && pickItem(progress.mistakes, number);
  const question =
    content.questions.find(({ id }) => id === mistake?.questionId) ??
    pickItem(content.questions, number);
  const answer =
    number % 4 === 1 ? { optionId: findDistractor(question).id } : question.correctAnswer;
  student.recordAnswer(
    { ...content, question },
    { answer, source: mistake ? 'mistake' : 'practice', durationMs: 1000 },
  );
  const { id } = student.progressStore.getState().entries.at(-1).attempt;
  expectedAttempts.push({ id, device, userId: device.getSession().user.id });
  // A tap takes longer than the write that follows it.
  await waitForTick();
}

/** Each step receives the world, one `device`, and a `number` to draw its details from. */
const STEPS = {
  answerQuestion,
  sync: ({ device }) => device.getStudent()?.refresh(),
  setNetwork({ device, number }) {
    device.proxy.mode = pickItem(['forward', 'forward', 'dropRequests', 'dropResponses'], number);
  },
  crash: ({ device, number }) => device.crash(number % 4),
  signIn: ({ device, students, number }) => device.signIn(pickItem(students, number).user.email),
  revokeToken: ({ device }) =>
    createApiClient(server, device.getSession()?.token).post('/auth/logout'),
  fillStorage: ({ device }) => device.fillStorage(),
  async advanceTime({ devices, time, number }) {
    const durationMs = (number % 14) * HOUR_MS;
    devices.forEach(({ adapters }) => adapters.clock.advance(durationMs));
    time.offsetMs += durationMs;
    await server.setNow(Date.now() + time.offsetMs);
  },
  skewClock: ({ device, number }) => device.adapters.clock.advance(((number % 61) - 30) * HOUR_MS),
  changeTimeZone({ device, number }) {
    device.adapters.clock.timeZone = pickItem(TIME_ZONES, number);
  },
};

const STEP_NAMES = [...Object.keys(STEPS), ...Array(9).fill('answerQuestion'), 'sync', 'signIn'];

async function createWorld() {
  const time = { offsetMs: START_TIME - Date.now() };
  await server.setNow(START_TIME);
  await server.queryRows('DELETE FROM rate_limits');
  const students = await Promise.all(
    [0, 1].map(() => signUpUser(server, { timeZone: TIME_ZONES[0] })),
  );
  const { body: content } = await students[0].get('/questions?conceptId=chain-rule');
  const devices = await Promise.all([0, 1].map(() => createSimulatedDevice(server)));
  for (const device of devices) {
    device.adapters.clock.advance(time.offsetMs);
    await device.signIn(students[0].user.email);
    await device.getStudent().syncProgress();
  }
  return { time, students, content, devices, expectedAttempts: [] };
}

/** Signs `student` in with a working connection, and returns what the device then shows. */
async function syncDevice(device, student) {
  device.proxy.mode = 'forward';
  device.adapters.clock.timeZone = TIME_ZONES[0];
  await device.signIn(student.user.email);
  await student.patch('/me', { timeZone: TIME_ZONES[0] });
  await device.getStudent().syncProgress();
  await device.getStudent().syncProgress();
  const state = device.getStudent().progressStore.getState();
  const { concepts, mistakes } = state.progress;
  return {
    queuedCount: state.entries.length,
    balance: selectEnergy(state).balance,
    concepts,
    mistakes: new Set(mistakes),
  };
}

describe('two devices and two users under faults', () => {
  const seeds = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

  it.each(seeds)(
    'record every answer once, in order, and agree with the server (seed %i)',
    async (seed) => {
      const world = await createWorld();
      const { devices, students, expectedAttempts } = world;
      const steps = fc.sample(
        fc.noBias(fc.tuple(fc.constantFrom(...STEP_NAMES), fc.nat(1), fc.nat(10_000))),
        { seed, numRuns: STEP_COUNT },
      );
      try {
        for (const [name, deviceIndex, number] of steps)
          await STEPS[name]({ ...world, device: devices[deviceIndex], number });

        for (const student of students) {
          await syncDevice(devices[0], student);
          const shownStates = [
            await syncDevice(devices[1], student),
            await syncDevice(devices[0], student),
          ];
          const { energy, concepts, mistakes } = (await student.get('/progress')).body;
          const serverState = {
            queuedCount: 0,
            balance: energy.balance,
            concepts,
            mistakes: new Set(mistakes),
          };
          expect(shownStates).toEqual([serverState, serverState]);

          const recordedIds = (await student.get('/attempts')).body.attempts.map(({ id }) => id);
          const ownAttempts = expectedAttempts.filter(({ userId }) => userId === student.user.id);
          expect(recordedIds).toHaveLength(ownAttempts.length);
          for (const device of devices) {
            const deviceIds = ownAttempts
              .filter((attempt) => attempt.device === device)
              .map(({ id }) => id);
            expect(recordedIds.filter((id) => deviceIds.includes(id))).toEqual(deviceIds);
          }
        }
      } finally {
        devices.forEach((device) => device.stop());
      }
    },
  );
});
