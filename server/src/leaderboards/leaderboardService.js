import { hash } from 'node:crypto';

import { getWeekStart } from '@secantly/domain/rules/points.js';

import { runPipeline } from '../database/query.js';
import { shiftLocalDate } from '../time/localDates.js';
import {
  selectSchoolRow,
  selectSchoolRows,
  selectStudentRow,
  selectStudentRows,
} from './leaderboardQueries.js';

const HONOUR_BOARD_MAX_RANK = 3;
/** Ties can put more than three rows in the top three ranks. */
const HONOUR_BOARD_MAX_ROW_COUNT = 10;
const ROW_ID_LENGTH = 16;

const SCOPES = {
  school: { selectRows: selectStudentRows, selectRow: selectStudentRow, userField: 'id' },
  inter: { selectRows: selectSchoolRows, selectRow: selectSchoolRow, userField: 'schoolId' },
};

/** The id is hashed, so that a board reveals no user id. */
function serializeRow({ id, ...row }, currentRowId) {
  return {
    id: hash('sha256', id, 'base64url').slice(0, ROW_ID_LENGTH),
    isCurrentUser: id === currentRowId,
    ...row,
  };
}

export async function getLeaderboard({ pool, clock }, user, { scope, cursor, limit }) {
  const { selectRows, selectRow, userField } = SCOPES[scope];
  const { schoolId, [userField]: currentRowId } = user;
  const weekStart = getWeekStart(clock.getNow());
  const [rows, currentUserRow, lastWeekRows] = await runPipeline(pool, (client) => [
    selectRows(client, { weekStart, schoolId, offset: cursor, limit: limit + 1 }),
    selectRow(client, { weekStart, id: currentRowId }),
    selectRows(client, {
      weekStart: shiftLocalDate(weekStart, -7),
      schoolId,
      offset: 0,
      limit: HONOUR_BOARD_MAX_ROW_COUNT,
    }),
  ]);

  return {
    resetsAt: new Date(shiftLocalDate(weekStart, 7)).toISOString(),
    rows: rows.slice(0, limit).map((row) => serializeRow(row, currentRowId)),
    nextCursor: rows.length > limit ? cursor + limit : null,
    currentUserRow: currentUserRow ? serializeRow(currentUserRow, currentRowId) : null,
    honourBoard: lastWeekRows
      .filter(({ rank, points }) => rank <= HONOUR_BOARD_MAX_RANK && points > 0)
      .map((row) => serializeRow(row, currentRowId)),
  };
}
