import { Router } from 'express';

import { getLeaderboard } from './leaderboardService.js';

export function createLeaderboardRouter(context) {
  return Router().get('/leaderboard', async (request, response) => {
    response.json(await getLeaderboard(context, request.user, request.query));
  });
}
