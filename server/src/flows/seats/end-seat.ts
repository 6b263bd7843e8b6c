import {reason, refuseIf} from '../../rules/refusal';
import {isLive} from '../../rules/tables/seats';
import {backOut, endMembership} from '../../steps/seats/end-membership';
import {membershipFlow} from '../../steps/seats/membership-flow';

const NOT_SEATED = reason(
  409,
  'not_seated',
  'Essa pessoa ainda não tem vaga. Recuse o pedido.',
  'This player has no seat yet. Decline the request instead.',
);

const ALREADY_ACCEPTED = reason(
  409,
  'already_accepted',
  'O mestre já aceitou seu pedido. Para desistir, saia da mesa.',
  'The GM has already accepted your request. To give up the seat, leave the table.',
);

export const leaveTable = membershipFlow('player', backOut);

// Leaving can cost money, so it is never done in a withdrawal's name.
export const withdrawRequest = membershipFlow(
  'player',
  (work, state, membership) => {
    refuseIf(membership.status === 'accepted' && ALREADY_ACCEPTED);
    return backOut(work, state, membership);
  },
);

export const removePlayer = membershipFlow(
  'gm',
  async (work, state, membership) => {
    refuseIf(membership.status === 'requested' && NOT_SEATED);
    return isLive(membership)
      ? endMembership(work, state, membership, 'removed')
      : membership;
  },
);
