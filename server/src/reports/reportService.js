import { createNotFoundError } from '../ApiError.js';
import { upsertReport } from './reportQueries.js';

export async function reportQuestion({ pool, clock }, user, { questionId, reason, comment = '' }) {
  const report = await upsertReport(pool, {
    questionId,
    userId: user.id,
    reason,
    comment: comment.trim(),
    createdAt: clock.getNow(),
  });
  if (!report) throw createNotFoundError('questionId');
}
