import ArrowClockwise from '@phosphor-icons/core/assets/regular/arrow-clockwise.svg';
import ArrowSquareOut from '@phosphor-icons/core/assets/regular/arrow-square-out.svg';
import Copy from '@phosphor-icons/core/assets/regular/copy.svg';
import Trash from '@phosphor-icons/core/assets/regular/trash.svg';
import User from '@phosphor-icons/core/assets/regular/user.svg';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useAction} from '~/api/use-action';
import ActionRow from '~/component/Rows/ActionRow';
import LinkRow from '~/component/Rows/LinkRow';
import RowGroup from '~/component/Rows/RowGroup';
import Sheet from '~/component/Sheets/Sheet';
import Text from '~/component/Text';
import type {ChatRow} from '~/screens/Chat/chat-rows';
import {linksIn} from '~/utils/links';
import SafetyRows from '~/screens/Trust/Safety/SafetyRows';
import {removeFromOutbox, type Unsent} from '~/store/messages/outbox';
import {copyText} from '~/utils/copy-text';
import {personName} from '~/utils/labels';

type Props = {
  /** The sheet is open while there is one. */
  row: ChatRow | undefined;
  onClose: () => void;
  onResend: (message: Unsent) => void;
};

const MessageActions = ({row, onClose, onResend}: Props) => {
  const {t} = useTranslation('chat');
  const navigation = useNavigation();
  const openLink = useAction((url: string) => Linking.openURL(url));
  const message = row?.message;
  const other = row?.isMine ? undefined : message?.author;
  const closing = (action: () => unknown) => () => {
    onClose();
    action();
  };

  return (
    <Sheet
      open={Boolean(row)}
      onClose={onClose}
      title={other ? personName(other) : t('yourMessage')}>
      <Text tone="muted" numberOfLines={3}>
        {message?.body}
      </Text>
      {message && (
        <RowGroup>
          {message.status === 'failed' && (
            <ActionRow
              icon={ArrowClockwise}
              label={t('resend')}
              onPress={closing(() => onResend(message))}
            />
          )}
          <ActionRow
            icon={Copy}
            label={t('copyText')}
            onPress={closing(() => copyText(message.body))}
          />
          {linksIn(message.body).map(url => (
            <ActionRow
              key={url}
              icon={ArrowSquareOut}
              label={t('openLink')}
              detail={url}
              onPress={closing(() => openLink.run(url))}
            />
          ))}
          {other?.displayName ? (
            <LinkRow
              icon={User}
              label={t('seeProfile')}
              onPress={() =>
                navigation.navigate('PersonProfile', {userId: other.id})
              }
            />
          ) : null}
          {message.status === 'failed' && (
            <ActionRow
              danger
              icon={Trash}
              label={t('discard')}
              onPress={closing(() => removeFromOutbox([message]))}
            />
          )}
        </RowGroup>
      )}
      {message && other && (
        <SafetyRows
          person={other}
          subject="message"
          subjectId={message.id}
          onBlocked={onClose}
        />
      )}
    </Sheet>
  );
};

export default MessageActions;
