import type {Context} from '../../context';
import {transact} from '../../db/transaction';
import {tokenRoom} from '../../notices/rooms';
import type {Viewer} from '../../rules/accounts/viewer';
import {endAllTokens} from '../../steps/accounts/tokens';

export const signOutHere = async ({db, io}: Context, {tokenHash}: Viewer) => {
  await db.deleteFrom('tokens').where('hash', '=', tokenHash).execute();
  io.in(tokenRoom(tokenHash)).disconnectSockets(true);
};

export const signOutEverywhere = (ctx: Context, viewer: Viewer) =>
  transact(ctx, work => endAllTokens(work, viewer.id));
