import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Touchable from '~/component/Button/Touchable';
import LinkedText from '~/component/LinkedText';
import Text from '~/component/Text';
import type {ChatRow} from '~/screens/Chat/chat-rows';
import {formatInstant} from '~/utils/dates';
import {haptic} from '~/utils/haptics';
import {personName} from '~/utils/labels';

const LOOKS = {
  theirs: {ground: 'bg-card', tone: 'ink', noteTone: 'muted'},
  mine: {ground: 'bg-accent', tone: 'on-accent', noteTone: 'on-accent'},
  failed: {ground: 'bg-bad-tint', tone: 'ink', noteTone: 'bad'},
} as const;

type Props = {row: ChatRow; onChoose: () => void};

const Bubble = ({row, onChoose}: Props) => {
  const {t} = useTranslation('chat');
  const {message, isMine, isFromGm, startsGroup} = row;
  const {author, body, status, createdAt} = message;
  const {ground, tone, noteTone} =
    status === 'failed' ? LOOKS.failed : LOOKS[isMine ? 'mine' : 'theirs'];
  const tail = isMine ? 'rounded-tr' : 'rounded-tl';
  const name = isMine ? t('you') : personName(author);
  const note = status
    ? t(status)
    : formatInstant(createdAt, row.utcOffsetMin, 'time');

  return (
    <Touchable
      aria-label={`${name}: ${body}, ${note}`}
      onPress={onChoose}
      onLongPress={() => {
        haptic('decide');
        onChoose();
      }}
      className={`min-h-11 shrink justify-center rounded-2xl px-3 py-2 ${ground} ${startsGroup ? tail : ''}`}>
      {startsGroup && !isMine && (
        <Text variant="label" tone={author.displayName ? 'accent' : 'muted'}>
          {name}
          {isFromGm && (
            <Text variant="caption" tone="muted">
              {` · ${t('roles.gm')}`}
            </Text>
          )}
        </Text>
      )}
      <View className="flex-row flex-wrap items-end gap-x-2">
        <LinkedText tone={tone} className="max-w-full">
          {body}
        </LinkedText>
        <Text variant="caption" tone={noteTone} className="ml-auto">
          {note}
        </Text>
      </View>
    </Touchable>
  );
};

export default Bubble;
