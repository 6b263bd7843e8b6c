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

export const leaveTable = membershipFlow('player', backOut);

export const removePlayer = membershipFlow(
  'gm',
  async (work, state, membership) => {
    refuseIf(membership.status === 'requested' && NOT_SEATED);
    return isLive(membership)
      ? endMembership(work, state, membership, 'removed')
      : membership;
  },
);
