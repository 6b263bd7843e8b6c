import {disputedPayments} from './confirmation';
import type {Session} from './table-state';

/** Changes with whatever an operator must read before deciding: a cancellation, a dispute or its answer. */
export const caseVersion = (session: Session) =>
  [
    session.status,
    ...disputedPayments(session).flatMap(({id, disputeAnsweredAt}) => [
      id,
      Boolean(disputeAnsweredAt),
    ]),
  ].join();
