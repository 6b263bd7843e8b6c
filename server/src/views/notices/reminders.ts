import {compareAsc} from 'date-fns/compareAsc';
import type {Context} from '../../context';
import {loadTableStates} from '../../db/tables/table-state';
import {tablesOf} from '../../db/tables/tables-of';
import {owedReminders} from '../../rules/tables/reminders';
import {openSessions} from '../../rules/tables/table-state';
import type {Viewer} from '../../rules/accounts/viewer';

// An iPhone keeps only 64 scheduled notifications for each app.
const MAX_REMINDERS = 60;

export const readReminders = async ({db, clock}: Context, viewer: Viewer) => {
  if (viewer.mutedTopics.includes('reminders')) {
    return {items: [], next: null};
  }
  const now = clock.now();
  const tables = await db
    .selectFrom('gameTables')
    .select('id')
    .where('id', 'in', tablesOf(db, viewer.id))
    .orderBy('nextSessionAt')
    .limit(MAX_REMINDERS)
    .execute();
  const states = await loadTableStates(
    db,
    now,
    tables.map(table => table.id),
  );
  const items = states
    .flatMap(state =>
      openSessions(state).flatMap(session =>
        owedReminders(state, session).map(owed => ({
          ...owed,
          sessionId: session.id,
        })),
      ),
    )
    .filter(({at, userIds}) => at > now && userIds.includes(viewer.id))
    .sort((one, other) => compareAsc(one.at, other.at));
  return {items: items.slice(0, MAX_REMINDERS), next: null};
};
