import {reason, Refusal} from '../../rules/refusal';
import type {Db} from '../connection';

const NOT_PLAYED = reason(
  403,
  'not_played',
  'Você pode avaliar depois de jogar uma sessão confirmada desta mesa.',
  'You can rate the GM after playing a confirmed session at this table.',
);

/**
 * The confirmed sessions that a player was at. So that no GM can silence a critic, an
 * absence is ignored if the player confirmed the session, disputed how it went, or was
 * marked after it settled.
 */
export const sessionsPlayedBy = (db: Db, userId: string) =>
  db
    .selectFrom('attendance as a')
    .innerJoin('sessions as s', 's.id', 'a.sessionId')
    .innerJoin('gameTables as t', 't.id', 's.tableId')
    .innerJoin('users as gm', 'gm.id', 't.gmId')
    .leftJoin('recordEntries as e', join =>
      join.onRef('e.sessionId', '=', 's.id').onRef('e.userId', '=', 'a.userId'),
    )
    .select(['gm.id', 'gm.displayName', 'gm.avatarId', 'gm.isFounder'])
    .where('a.userId', '=', userId)
    .where('s.status', '=', 'confirmed')
    .where('gm.deletedAt', 'is', null)
    .where(eb =>
      eb.or([
        eb.or({'e.kept': true, 'a.mark': 'present', 'a.playerConfirmed': true}),
        eb('a.expected', '=', true).and(
          eb.exists(
            eb
              .selectFrom('payments as p')
              .innerJoin('disputes as d', 'd.paymentId', 'p.id')
              .select('d.id')
              .whereRef('p.sessionId', '=', 's.id')
              .whereRef('p.userId', '=', 'a.userId')
              .where('d.kind', '<>', 'did_not_happen'),
          ),
        ),
      ]),
    );

/** Answers the table's GM, or refuses someone who has not played there. A block changes nothing. */
export const gmPlayedWith = (db: Db, userId: string, tableId: string) =>
  sessionsPlayedBy(db, userId)
    .where('s.tableId', '=', tableId)
    .limit(1)
    .executeTakeFirstOrThrow(() => new Refusal(NOT_PLAYED));
