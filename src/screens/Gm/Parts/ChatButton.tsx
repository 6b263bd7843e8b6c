import ChatsCircle from '@phosphor-icons/core/assets/regular/chats-circle.svg';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useUnreadMessages} from '~/api/messages/chat-api';
import Button from '~/component/Button/Button';

type Props = {tableId: string; onlyIfUnread?: boolean};

const ChatButton = ({tableId, onlyIfUnread}: Props) => {
  const {t} = useTranslation('gm');
  const navigation = useNavigation();
  const count = useUnreadMessages(tableId);
  return onlyIfUnread && count === 0 ? null : (
    <Button
      variant="tonal"
      icon={ChatsCircle}
      label={t('chat', {count})}
      className="grow"
      onPress={() => navigation.navigate('Chat', {tableId})}
    />
  );
};

export default ChatButton;
