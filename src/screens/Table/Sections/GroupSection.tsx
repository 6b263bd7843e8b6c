import ChatsCircle from '@phosphor-icons/core/assets/regular/chats-circle.svg';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useUnreadMessages} from '~/api/messages/chat-api';
import type {KnownTable} from '~/api/tables/tables-api';
import LinkRow from '~/component/Rows/LinkRow';
import RowGroup from '~/component/Rows/RowGroup';
import {mainActionOf} from '~/screens/Table/Seat/main-action';
import WhereaboutsRow from '~/screens/Table/Seat/WhereaboutsRow';
import {useNow} from '~/store/clock';

type Props = {table: KnownTable};

/** What only the GM and the members get: where to meet, and the chat. */
const GroupSection = ({table}: Props) => {
  const {t} = useTranslation('table');
  const {navigate} = useNavigation();
  const now = useNow();
  const unread = useUnreadMessages(table.id);
  const chatFloats = 'actions' in table && mainActionOf(table, now) === 'chat';
  return (
    <RowGroup>
      <WhereaboutsRow table={table} />
      {!chatFloats && (
        <LinkRow
          icon={ChatsCircle}
          label={t('actions.chat', {count: unread})}
          onPress={() => navigate('Chat', {tableId: table.id})}
        />
      )}
    </RowGroup>
  );
};

export default GroupSection;
