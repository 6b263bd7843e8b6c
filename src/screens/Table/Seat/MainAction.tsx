import ChatsCircle from '@phosphor-icons/core/assets/regular/chats-circle.svg';
import Compass from '@phosphor-icons/core/assets/regular/compass.svg';
import Sliders from '@phosphor-icons/core/assets/regular/sliders-horizontal.svg';
import Timer from '@phosphor-icons/core/assets/regular/timer.svg';
import {useNavigation} from '@react-navigation/native';
import type {TableDetail} from '@vairolar/core/api/tables/tables';
import {max} from 'date-fns/max';
import {useTranslation} from 'react-i18next';
import {useUnreadMessages} from '~/api/messages/chat-api';
import FloatingAction from '~/component/Button/FloatingAction';
import {mainActionOf} from '~/screens/Table/Seat/main-action';
import RequestAction from '~/screens/Table/Seat/RequestAction';
import WithdrawAction from '~/screens/Table/Seat/WithdrawAction';
import {useNow} from '~/store/clock';
import type {Navigation} from '~/types/routes';
import {formatRelative} from '~/utils/dates';

type Props = {table: TableDetail; refresh: () => Promise<void>};

const MainAction = ({table, refresh}: Props) => {
  const {t} = useTranslation('table');
  const {navigate, popTo} = useNavigation<Navigation>();
  const now = useNow();
  const {id: tableId, nextPayment, membership} = table;
  const unread = useUnreadMessages(tableId);

  switch (mainActionOf(table, now)) {
    case 'pay':
      return (
        <FloatingAction
          icon={Timer}
          label={t('actions.pay', {
            when: formatRelative(max([nextPayment?.dueAt ?? now, now]), now),
          })}
          onPress={() =>
            navigate('Checkout', {tableId, sessionId: nextPayment?.sessionId})
          }
        />
      );
    case 'manage':
      return (
        <FloatingAction
          icon={Sliders}
          label={t('actions.manage')}
          onPress={() => navigate('ManageTable', {tableId}, {pop: true})}
        />
      );
    case 'chat':
      return (
        <FloatingAction
          icon={ChatsCircle}
          label={t('actions.chat', {count: unread})}
          onPress={() => navigate('Chat', {tableId})}
        />
      );
    case 'withdraw':
      return (
        membership && <WithdrawAction request={membership} refresh={refresh} />
      );
    case 'request':
    case 'join_waitlist':
    case 'leave_waitlist':
      return <RequestAction table={table} refresh={refresh} />;
    default:
      return (
        <FloatingAction
          icon={Compass}
          label={t('findAnother')}
          onPress={() => popTo('Home', {segment: 'Discover'})}
        />
      );
  }
};

export default MainAction;
