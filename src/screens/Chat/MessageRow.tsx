import ArrowClockwise from '@phosphor-icons/core/assets/regular/arrow-clockwise.svg';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Avatar from '~/component/Avatar';
import IconButton from '~/component/Button/IconButton';
import {useLargeText} from '~/component/large-text';
import Bubble from '~/screens/Chat/Bubble';
import type {ChatRow} from '~/screens/Chat/chat-rows';
import DayDivider from '~/screens/Chat/DayDivider';
import type {Unsent} from '~/store/messages/outbox';

type Props = {
  row: ChatRow;
  onChoose: (row: ChatRow) => void;
  onResend: (message: Unsent) => void;
};

const MessageRow = ({row, onChoose, onResend}: Props) => {
  const {t} = useTranslation('chat');
  const largeText = useLargeText();
  const {message, isMine, startsDay, startsGroup} = row;
  return (
    <View testID="message" className="w-full max-w-2xl self-center px-3">
      {startsDay && (
        <DayDivider
          instant={message.createdAt}
          utcOffsetMin={row.utcOffsetMin}
        />
      )}
      <View
        className={`flex-row items-start gap-2 ${startsGroup ? 'pt-3' : 'pt-0.5'} ${isMine ? 'justify-end pl-6' : 'justify-start pr-6'}`}>
        {!isMine && !largeText && (
          <View className="w-8">
            {startsGroup && <Avatar person={message.author} size={32} />}
          </View>
        )}
        {message.status === 'failed' && (
          <IconButton
            variant="card"
            icon={ArrowClockwise}
            label={t('resend')}
            onPress={() => onResend(message)}
          />
        )}
        <Bubble row={row} onChoose={() => onChoose(row)} />
      </View>
    </View>
  );
};

export default MessageRow;
