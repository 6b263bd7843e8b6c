import {anyOf} from '../../db/any-of';
import type {Work} from '../../db/transaction';
import {reason, refuseIf} from '../../rules/refusal';
import {
  playerIds,
  type Session,
  type TableState,
} from '../../rules/tables/table-state';
import type {Warrant} from './log-action';

export const OWN_CASE = reason(
  403,
  'own_case',
  'Você é parte neste caso. Peça a outra pessoa da equipe.',
  'You are a party to this. Ask another operator.',
);

export const partiesTo = (state: TableState, session: Session) => [
  state.table.gmId,
  ...playerIds(state),
  ...[...session.payments, ...session.attendance].map(row => row.userId),
];

/** An operator's own account is the one with their address. */
export const refuseIfParty = async (
  {db}: Work,
  {operator}: Warrant,
  partyIds: string[],
) =>
  refuseIf(
    (await db
      .selectFrom('users')
      .select('id')
      .where('id', '=', anyOf(partyIds))
      .where('email', '=', operator)
      .executeTakeFirst()) && OWN_CASE,
  );
