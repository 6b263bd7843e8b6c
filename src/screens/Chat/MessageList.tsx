import ArrowDown from '@phosphor-icons/core/assets/regular/arrow-down.svg';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type NativeScrollEvent} from 'react-native';
import {useReadMark, useUnreadMessages} from '~/api/messages/chat-api';
import Button from '~/component/Button/Button';
import IconButton from '~/component/Button/IconButton';
import type {ChatRow} from '~/screens/Chat/chat-rows';
import MessageRow from '~/screens/Chat/MessageRow';
import type {Thread} from '~/store/messages/chat-thread';
import type {Unsent} from '~/store/messages/outbox';
import {useIsInSight} from '~/utils/use-is-in-sight';

/** Within this share of a screen from the end, the list follows new messages. */
const NEAR_END = 0.3;

const STAY_AT_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_END,
};

const isNearEnd = ({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent) =>
  contentSize.height - contentOffset.y <=
  layoutMeasurement.height * (1 + NEAR_END);

type Props = {
  tableId: string;
  thread: Thread;
  rows: ChatRow[];
  older: {run: () => unknown; busy: boolean};
  onChoose: (row: ChatRow) => void;
  onResend: (message: Unsent) => void;
};

const MessageList = ({tableId, thread, rows, older, ...handlers}: Props) => {
  const {t} = useTranslation('chat');
  const list = useRef<FlashListRef<ChatRow>>(null);
  const [atEnd, setAtEnd] = useState(true);
  const unread = useUnreadMessages(tableId);
  useReadMark(tableId, useIsInSight() && atEnd ? thread.upTo : 0);

  const goToEnd = useCallback(
    () => list.current?.scrollToEnd({animated: false}),
    [],
  );
  const last = rows[rows.length - 1]?.message;
  const justSentId = last?.status === 'sending' ? last.id : null;
  useEffect(() => {
    if (justSentId) {
      goToEnd();
    }
  }, [justSentId, goToEnd]);

  return (
    // The keyboard and a growing input shrink the list from below.
    <View className="flex-1" onLayout={() => atEnd && goToEnd()}>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={row => row.message.id}
        getItemType={row => (row.isMine ? 'mine' : 'theirs')}
        renderItem={({item}) => <MessageRow row={item} {...handlers} />}
        maintainVisibleContentPosition={STAY_AT_END}
        onStartReached={older.run}
        onStartReachedThreshold={1}
        onScroll={event => setAtEnd(isNearEnd(event.nativeEvent))}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          thread.from > 1 ? (
            <Button
              variant="quiet"
              label={t('older')}
              busy={older.busy}
              onPress={older.run}
            />
          ) : null
        }
      />
      {!atEnd && (
        <View className="absolute bottom-3 right-3 rounded-full border border-edge">
          <IconButton
            variant="card"
            icon={ArrowDown}
            label={t('toEnd', {count: unread})}
            badge={unread}
            onPress={goToEnd}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({content: {paddingBottom: 12}});

export default MessageList;
