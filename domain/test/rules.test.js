import { reconcileEnergy } from '../rules/energy.js';
import { getActiveTier } from '../rules/plans.js';
import { getWeekStart } from '../rules/points.js';

describe('reconcileEnergy', () => {
  const energy = { balance: 20, lastRefillDate: '2027-03-10' };

  it.each([
    ['keeps a lower device balance', { balance: 5 }, 5],
    ['ignores a higher device balance', { balance: 30 }, 20],
    ['ignores a balance from another date', { balance: 5, lastRefillDate: '2027-03-09' }, 20],
    ['ignores a balance from an older revision', { balance: 5, revision: 6 }, 20],
  ])('%s', (name, deviceEnergy, expectedBalance) => {
    const state = { localDate: '2027-03-10', revision: 7 };
    expect(reconcileEnergy(energy, { ...energy, ...deviceEnergy }, state).balance).toBe(
      expectedBalance,
    );
  });
});

describe('getWeekStart', () => {
  it.each([
    ['2027-01-10T23:59:59Z', '2027-01-04'],
    ['2027-01-11T00:00:00Z', '2027-01-11'],
  ])('puts %s in the week of %s', (instant, expectedMonday) => {
    expect(getWeekStart(instant)).toBe(expectedMonday);
  });
});

describe('getActiveTier', () => {
  const plan = {
    tier: 'pro',
    tierStartedAt: '2027-02-01T00:00:00Z',
    tierExpiresAt: '2027-03-01T00:00:00Z',
  };

  it.each([
    ['2027-01-31T23:59:59Z', 'free'],
    ['2027-02-01T00:00:00Z', 'pro'],
    ['2027-03-01T00:00:00Z', 'free'],
  ])('at %s is %s', (instant, expectedTier) => {
    expect(getActiveTier(plan, instant)).toBe(expectedTier);
  });
});
