import type {Session} from './table-state';

/** Changes with whatever an operator must read before deciding: a cancellation, a dispute or its answer. */
export const caseVersion = ({status, payments}: Session) =>
  [
    status,
    ...payments
      .filter(payment => payment.disputeStatus === 'open')
      .flatMap(({id, disputeAnsweredAt}) => [id, Boolean(disputeAnsweredAt)]),
  ].join();
