import {useStore} from '@nanostores/react';
import {
  NavigationContainerRefContext,
  useNavigation,
} from '@react-navigation/native';
import type {Message} from '@vairolar/core/api/messages/chat';
import {t} from 'i18next';
import {useCallback, useContext, useMemo} from 'react';
import {toApiError} from '~/api/api-error';
import {sendMessage} from '~/api/messages/chat-api';
import type {ShownMessage} from '~/screens/Chat/chat-rows';
import {$me} from '~/store/account';
import {serverNow} from '~/store/clock';
import {$online} from '~/store/connection';
import {
  $outbox,
  $sending,
  addToOutbox,
  removeFromOutbox,
  type Unsent,
} from '~/store/messages/outbox';
import {runtime} from '~/store/runtime';
import {toast} from '~/utils/toast';

/** A table's messages that the server has yet to take, and the ways to send one. */
export const useOutbox = (tableId: string, onSent: (sent: Message) => void) => {
  const chat = useNavigation();
  // A screen that has closed can no longer navigate.
  const app = useContext(NavigationContainerRefContext);
  const me = useStore($me);
  const outbox = useStore($outbox);
  const sending = useStore($sending);
  const unsent = useMemo(
    () =>
      outbox
        .filter(message => message.tableId === tableId)
        .map((message): ShownMessage => ({
          ...message,
          status: sending[message.id] ? 'sending' : 'failed',
        })),
    [outbox, sending, tableId],
  );

  const resend = useCallback(
    async (message: Unsent) => {
      if (!$online.get()) {
        return toast(t('problems.offline'), {tone: 'warn'});
      }
      try {
        onSent(await sendMessage(message));
        removeFromOutbox([message]);
      } catch (thrown) {
        const error = toApiError(thrown);
        const isUnsent = $outbox.get().some(({id}) => id === message.id);
        const refusal = error.kind === 'refused' ? error.message : undefined;
        // In the chat, the bubble says that it failed, and only a refusal has more to tell.
        if (isUnsent && !chat.isFocused()) {
          toast(t('chat:leftUnsent'), {
            tone: 'warn',
            detail: refusal ?? t('chat:leftUnsentHint'),
            onPress: () => app?.navigate('Chat', {tableId}),
          });
        } else if (refusal) {
          toast(refusal, {tone: 'warn'});
        }
      }
    },
    [onSent, chat, app, tableId],
  );

  const send = (body: string) => {
    if (me) {
      const {id, displayName, avatarUrl, isFounder} = me;
      const message = {
        id: runtime().device.randomId(),
        tableId,
        userId: id,
        author: {id, displayName, avatarUrl, isFounder},
        body,
        createdAt: new Date(serverNow()).toISOString(),
      };
      addToOutbox(message);
      resend(message);
    }
  };

  return {me, unsent, send, resend};
};
