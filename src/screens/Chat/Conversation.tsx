import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useThread} from '~/api/messages/use-thread';
import StaleBanner from '~/component/States/StaleBanner';
import {chatRows, type ChatRow} from '~/screens/Chat/chat-rows';
import Composer from '~/screens/Chat/Composer';
import MessageActions from '~/screens/Chat/MessageActions';
import MessageList from '~/screens/Chat/MessageList';
import NoMessages from '~/screens/Chat/NoMessages';
import NoSeat from '~/screens/Chat/NoSeat';
import TableButton from '~/screens/Chat/TableButton';
import {useOutbox} from '~/screens/Chat/use-outbox';
import type {Navigation} from '~/types/routes';

type Props = {tableId: string};

const tableButton = (tableId: string) => () => (
  <TableButton tableId={tableId} />
);

const Conversation = ({tableId}: Props) => {
  const navigation = useNavigation<Navigation>();
  const {bottom} = useSafeAreaInsets();
  const {query, thread, add, older} = useThread(tableId);
  const {me, unsent, send, resend} = useOutbox(tableId, add);
  const [chosen, setChosen] = useState<ChatRow>();
  const table = query.data?.table;
  const title = table?.title;
  const gmId = table?.gmId;

  useLayoutEffect(() => {
    if (title) {
      navigation.setOptions({title, headerRight: tableButton(tableId)});
    }
  }, [navigation, title, tableId]);

  const rows = useMemo(
    () =>
      me && gmId ? chatRows([...thread.messages, ...unsent], me, gmId) : [],
    [thread.messages, unsent, me, gmId],
  );

  if (query.error?.code === 'not_a_member') {
    return <NoSeat />;
  }
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      // The keyboard covers the room that the composer leaves for the home bar.
      keyboardVerticalOffset={-bottom}
      style={styles.screen}>
      {rows.length === 0 ? (
        <NoMessages query={query} />
      ) : (
        <>
          {(query.offline || query.error) && (
            <View className="w-full max-w-2xl self-center px-3 pb-2">
              <StaleBanner fixed query={query} />
            </View>
          )}
          <MessageList
            tableId={tableId}
            thread={thread}
            rows={rows}
            older={older}
            onChoose={setChosen}
            onResend={resend}
          />
        </>
      )}
      {table && <Composer tableId={tableId} onSend={send} />}
      <MessageActions
        row={chosen && rows.find(row => row.message.id === chosen.message.id)}
        onClose={() => setChosen(undefined)}
        onResend={resend}
      />
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({screen: {flex: 1}});

export default Conversation;
