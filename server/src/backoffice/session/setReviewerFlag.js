import { queryRows } from '../../database/query.js';
import { normalizeEmail } from '../../normalizeText.js';
import { selectUserByEmail } from '../../users/userQueries.js';

export async function setReviewerFlag({ pool }, email, isReviewer) {
  const user = await selectUserByEmail(pool, normalizeEmail(email));
  if (!user) throw new Error(`No account has the e-mail address ${email}`);
  if (user.role !== 'teacher') throw new Error(`${email} has the role ${user.role}, not teacher`);
  await queryRows(pool, 'UPDATE users SET is_reviewer = $2 WHERE id = $1', [user.id, isReviewer]);
}
