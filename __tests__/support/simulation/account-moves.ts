import {deleteAccount} from '../../../server/src/flows/accounts/delete-account';
import {markSuspended} from '../../../server/src/flows/operator/manage-user';
import {redirectPayout} from '../../../server/src/flows/operator/redirect-payout';
import {resendPayout} from '../../../server/src/flows/operator/resend-payout';
import {
  requestDestinationCode,
  saveWallet,
} from '../../../server/src/flows/payouts/save-wallet';
import {REFUSED_PIX_KEY} from '../../../dev/server/provider/fake-provider';
import {WARRANT} from './money-moves';
import {one} from './table-moves';

export const DESTINATIONS = [
  {payoutMethod: 'pix', pixKeyKind: 'cpf', pixKey: '12345678909'},
  {payoutMethod: 'usdt', usdtAddress: 'TY9g7ZQBfjtXmcKE5hveWEYwUBgYtU6GGS'},
  {
    payoutMethod: 'usdt',
    usdtAddress: '0xF34D8F12ef3853C8d1E9eb458Fcf1c55D7629eBf',
  },
  {payoutMethod: 'pix', pixKeyKind: 'email', pixKey: REFUSED_PIX_KEY},
];

/** Gives each part that is empty, or whose account was deleted, to someone new. */
export const fillCast = async ({world, gms, players, users}) => {
  const isVacant = user =>
    !users.some(({id, deleted}) => id === user?.id && !deleted);
  for (const [index, gm] of gms.entries()) {
    if (isVacant(gm)) {
      gms[index] = await world.signUp({isFounder: index === 0});
      await gms[index].put('/wallet', DESTINATIONS[index]);
    }
  }
  for (const [index, player] of players.entries()) {
    if (isVacant(player)) {
      players[index] = await world.signUp();
    }
  }
};

const anyone = ({dice, gms, players}) => dice.pick(dice.pick([gms, players]));
const leaveForGood = ({ctx}, {id}) => deleteAccount(ctx, id);

/** As TABLE_MOVES. Someone who is suspended goes on acting, as their requests in flight would. */
export const ACCOUNT_MOVES = {
  deleteAccount: [3, anyone, leaveForGood],
  deleteWithBalance: [
    20,
    one('users', user => user.is_owed && !user.held_cents && !user.deleted),
    leaveForGood,
  ],
  suspend: [3, anyone, ({ctx}, {id}) => markSuspended(ctx, WARRANT, id, true)],
  reinstate: [
    15,
    one('users', user => user.suspended),
    ({ctx}, {id}) => markSuspended(ctx, WARRANT, id, false),
  ],
  changeDestination: [
    8,
    ({dice, gms}) => dice.pick(gms),
    async ({ctx, dice, world}, gm) => {
      await requestDestinationCode(ctx, gm, 'en');
      const code = world.codeFor(gm.email);
      await saveWallet(ctx, gm, {...dice.pick(DESTINATIONS), code});
    },
  ],
  redirectPayout: [
    10,
    one('users', user => user.is_owed && user.deleted),
    ({ctx, dice}, {id}) =>
      redirectPayout(ctx, WARRANT, id, dice.pick(DESTINATIONS)),
  ],
  resendPayout: [
    10,
    one('users', user => user.is_owed && user.deleted),
    ({ctx, dice}, {id}) =>
      resendPayout(ctx, WARRANT, id, dice.pick([{}, ...DESTINATIONS])),
  ],
};
