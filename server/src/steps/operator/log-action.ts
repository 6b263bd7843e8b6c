import type {Insertable} from 'kysely';
import type {OperatorActionKind, OperatorActions} from '../../db/schema';
import type {Work} from '../../db/transaction';

/** Who acts, by their address in the settings, and why. */
export type Warrant = {operator: string; reason: string; reportId?: string};

type About = Omit<
  Insertable<OperatorActions>,
  keyof Warrant | 'kind' | 'createdAt'
>;

export const logAction = (
  {db, now}: Work,
  {operator, reason, reportId}: Warrant,
  kind: OperatorActionKind,
  about: About,
) =>
  db
    .insertInto('operatorActions')
    .values({...about, operator, reason, reportId, kind, createdAt: now})
    .execute();
