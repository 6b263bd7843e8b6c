import {subDays} from 'date-fns/subDays';
import {ICalCalendar, ICalEventStatus} from 'ical-generator';
import type {Context} from '../../context';
import type {Db, Row} from '../../db/connection';
import {endOf} from '../../rules/tables/table-state';

const DAYS_BACK = 90;
const MAX_SESSIONS = 2000;
const REFRESH_SECONDS = 3600;

const WORDS = {
  pt: {
    cancelled: 'Cancelada',
    gm: 'Você mestra',
    player: 'Você joga',
    online: 'O link da chamada fica no app',
    in_person: 'O endereço fica no app',
  },
  en: {
    cancelled: 'Cancelled',
    gm: 'You run',
    player: 'You play',
    online: 'The link to the call is in the app',
    in_person: 'The address is in the app',
  },
};

const sessionsOf = (db: Db, userId: string, from: Date) => {
  const sessions = db
    .selectFrom('sessions as s')
    .innerJoin('gameTables as t', 't.id', 's.tableId')
    .innerJoin('gameSystems as system', 'system.id', 't.systemId')
    .select(['s.id', 's.tableId', 's.startsAt', 's.durationMin', 's.status'])
    .select(['s.revision', 't.title', 't.format', 't.gmId'])
    .select('system.name as systemName')
    .where('s.startsAt', '>', from);
  const asPlayer = sessions
    .innerJoin('memberships as m', 'm.tableId', 't.id')
    .leftJoin('attendance as a', join =>
      join.onRef('a.sessionId', '=', 's.id').on('a.userId', '=', userId),
    )
    .where('m.userId', '=', userId)
    .where('a.skippedAt', 'is', null)
    .whereRef('s.startsAt', '>', 'm.acceptedAt')
    .where(eb =>
      eb.or([
        eb('m.status', '=', 'accepted'),
        eb('s.startsAt', '<', eb.ref('m.endedAt')),
        // Closing a table ends its seats, and its sessions must still show as cancelled.
        eb('m.reason', '=', 'closed'),
      ]),
    );
  return sessions
    .where('t.gmId', '=', userId)
    .union(asPlayer)
    .orderBy('startsAt')
    .limit(MAX_SESSIONS)
    .execute();
};

/** Calendar services keep what they fetch, so it holds no address or link note. */
export const readFeed = async (
  {db, clock, settings}: Context,
  owner: Pick<Row<'users'>, 'id' | 'language'>,
) => {
  const now = clock.now();
  const words = WORDS[owner.language];
  const sessions = await sessionsOf(db, owner.id, subDays(now, DAYS_BACK));
  const events = sessions.map(session => {
    const url = `${settings.PUBLIC_URL}/t/${session.tableId}`;
    const role = session.gmId === owner.id ? words.gm : words.player;
    const isCancelled = session.status === 'cancelled';
    return {
      id: session.id,
      sequence: session.revision,
      stamp: now,
      start: session.startsAt,
      end: endOf(session),
      // Some calendars draw a cancelled event like any other.
      summary: isCancelled
        ? `${words.cancelled}: ${session.title}`
        : session.title,
      description: `${role} ${session.systemName}.\n${words[session.format]}: ${url}`,
      status: isCancelled
        ? ICalEventStatus.CANCELLED
        : ICalEventStatus.CONFIRMED,
      url,
    };
  });
  return new ICalCalendar({
    name: 'Vai Rolar',
    prodId: {
      company: 'Vai Rolar',
      product: 'Sessions',
      language: owner.language,
    },
    ttl: REFRESH_SECONDS,
    events,
  }).toString();
};
