import {createHash, randomBytes} from 'node:crypto';
import type {Work} from '../../db/transaction';
import {userRoom} from '../../notices/rooms';

export const TOKEN_IDLE_DAYS = 90;

export const hashToken = (token: string) =>
  createHash('sha256').update(token).digest();

export const newToken = () => randomBytes(32).toString('base64url');

/** Signs an account out everywhere, sockets included. */
export const endAllTokens = async (work: Work, userId: string) => {
  await work.db.deleteFrom('tokens').where('userId', '=', userId).execute();
  work.afterCommit(({io}) => io.in(userRoom(userId)).disconnectSockets(true));
};
