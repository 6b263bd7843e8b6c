import {sql} from 'kysely';
import type {Work} from '../../db/transaction';
import type {Session} from '../../rules/tables/table-state';

/** Something a table owes at a time. Running it must make it stop being owed. */
export type Duty = {at: Date; run: (work: Work) => Promise<unknown>};

/** Lets a list of duties be written as `condition && duty`. */
export type Duties = (Duty | false | null | undefined)[];

export const AT_ONCE = new Date(0);

export const markDone = ({db}: Work, session: Session, names: string[]) =>
  db
    .updateTable('sessions')
    .set({doneDuties: sql`done_duties || ${names}::text[]`})
    .where('id', '=', session.id)
    .execute();

/** A duty that a session owes once, and again only if it moves. */
export const once = (
  session: Session,
  name: string,
  at: Date,
  run: Duty['run'],
) =>
  !session.doneDuties.includes(name) && {
    at,
    run: async (work: Work) => {
      await markDone(work, session, [name]);
      await run(work);
    },
  };
