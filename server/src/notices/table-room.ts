import type {Message} from '@vairolar/core/api/messages/chat';
import type {Context, Delivery, Sockets} from '../context';
import {groupAt} from '../db/tables/chat';
import {tableRoom, tokenRoom} from './rooms';

/** Brings this process's part of the room in line with the database, and then speaks to it. */
export const deliverHere = (
  io: Sockets,
  {message, seated, blocking}: Delivery,
) => {
  const {tableId, number} = message;
  const room = tableRoom(tableId);
  io.local.in(room).except(seated).socketsLeave(room);
  // One by one, because to Socket.IO an empty list of rooms means everyone.
  seated.forEach(token => io.local.in(token).socketsJoin(room));
  io.local.to(room).except(blocking).emit('message.new', message);
  blocking.forEach(token =>
    io.local.to(token).emit('message.hidden', {tableId, number}),
  );
};

/**
 * A message travels between processes with the tokens that may hear it. So a join,
 * leave or sign-out that another process missed cannot change who does.
 */
export const deliverMessage = async ({db, io}: Context, message: Message) => {
  const tokens = await db
    .selectFrom('tokens')
    .leftJoin('blocks', join =>
      join
        .onRef('blockerId', '=', 'tokens.userId')
        .on('blockedId', '=', message.userId),
    )
    .select(['hash', 'blockedId'])
    .where('tokens.userId', 'in', groupAt(db, message.tableId))
    .execute();
  const roomsOf = (some: typeof tokens) =>
    some.map(({hash}) => tokenRoom(hash));
  const delivery = {
    message,
    seated: roomsOf(tokens),
    blocking: roomsOf(tokens.filter(token => token.blockedId)),
  };
  deliverHere(io, delivery);
  io.serverSideEmit('deliver', delivery);
};
