/** @typedef {import('./apiTypes').components['schemas']['Leaderboard']} Leaderboard */

/** @returns {Promise<Leaderboard>} */
export function fetchLeaderboard(apiClient, { scope, cursor }) {
  return apiClient.get('/leaderboard', { params: { scope, cursor } });
}
