import * as v from 'valibot';
import {message, newMessage} from '@vairolar/core/api/messages/chat';
import type {Language} from '@vairolar/core/language';
import type {Context} from '../../context';
import {sendMessage} from '../../flows/chat/send-message';
import {deliverMessage} from '../../notices/table-room';
import type {Viewer} from '../../rules/accounts/viewer';
import {toMessage} from '../../views/chat/messages';
import {spendRate} from '../http/rate-limit';
import {cleanInput} from '../http/serve';

const SENDING = {times: 60, perSeconds: 60};

export const onMessageSend = async (
  ctx: Context,
  viewer: Viewer,
  language: Language,
  payload: unknown,
) => {
  await spendRate(ctx, `message.send ${viewer.id}`, SENDING);
  const sent = cleanInput(newMessage, payload, language);
  const {row, isNew} = await sendMessage(ctx, viewer.id, sent);
  const stored = v.parse(message, toMessage(ctx, row, viewer));
  if (isNew) {
    await deliverMessage(ctx, stored).catch(err =>
      ctx.log.warn({err}, 'a stored message was not delivered live'),
    );
  }
  return stored;
};
