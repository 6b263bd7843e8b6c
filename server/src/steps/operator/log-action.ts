import type {Insertable} from 'kysely';
import type {OperatorActionKind, OperatorActions} from '../../db/schema';
import type {Work} from '../../db/transaction';

/** Who acts, by their address in the settings, and why. */
export type Warrant = {operator: string; reason: string};

type About = Omit<
  Insertable<OperatorActions>,
  keyof Warrant | 'kind' | 'createdAt'
>;

export const logAction = (
  {db, now}: Work,
  {operator, reason}: Warrant,
  kind: OperatorActionKind,
  about: About,
) =>
  db
    .insertInto('operatorActions')
    .values({...about, operator, reason, kind, createdAt: now})
    .execute();
