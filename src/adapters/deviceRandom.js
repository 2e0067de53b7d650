import { randomUUID } from 'expo-crypto';

export const deviceRandom = {
  createUuid: () => randomUUID(),
  getRandom: () => Math.random(),
};
