export const MAX_ENERGY = 40;
export const ANSWER_ENERGY_COST = 1;
export const CLEARED_MISTAKE_ENERGY = 5;

/** @typedef {{ balance: number, lastRefillDate: string }} Energy Dates are local, `YYYY-MM-DD`. */

/** Returns a full balance once `localDate` is later than the last refill. */
export function refillEnergy(energy, localDate) {
  if (localDate <= energy.lastRefillDate) return energy;
  return { balance: MAX_ENERGY, lastRefillDate: localDate };
}

/** Adds `amount` on `localDate`. A date before the last refill changes nothing. */
export function changeEnergy(energy, amount, localDate) {
  if (localDate < energy.lastRefillDate) return energy;
  const { balance, lastRefillDate } = refillEnergy(energy, localDate);
  return { balance: Math.min(MAX_ENERGY, Math.max(0, balance + amount)), lastRefillDate };
}

/** Keeps the lower balance, unless the device's is from another date or an older revision. */
export function reconcileEnergy(energy, deviceEnergy, { localDate, revision }) {
  const currentEnergy = refillEnergy(energy, localDate);
  const isStale =
    deviceEnergy.lastRefillDate !== currentEnergy.lastRefillDate ||
    (deviceEnergy.revision ?? revision) < revision;
  if (isStale || deviceEnergy.balance >= currentEnergy.balance) return energy;
  return { ...currentEnergy, balance: deviceEnergy.balance };
}
