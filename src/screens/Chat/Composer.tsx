import PaperPlane from '@phosphor-icons/core/assets/fill/paper-plane-right-fill.svg';
import {MAX_MESSAGE_LENGTH, newMessage} from '@vairolar/core/api/messages/chat';
import {checkInput} from '@vairolar/core/check-input';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import IconButton from '~/component/Button/IconButton';
import {FIXED_TEXT_SCALE} from '~/component/large-text';
import Text from '~/component/Text';
import MessageInput from '~/screens/Chat/MessageInput';
import {$online} from '~/store/connection';
import {readDraft, removeDraft, saveDraft} from '~/store/drafts';
import {$language} from '~/store/language';
import {chatDraftName} from '~/store/messages/outbox';
import {toast} from '~/utils/toast';

const COUNT_FROM = MAX_MESSAGE_LENGTH - 200;

type Props = {tableId: string; onSend: (body: string) => void};

const Composer = ({tableId, onSend}: Props) => {
  const {t} = useTranslation('chat');
  const {bottom} = useSafeAreaInsets();
  const draft = chatDraftName(tableId);
  const [body, setBody] = useState(() => readDraft<string>(draft) ?? '');
  const length = [...body.trim()].length;
  const checked = checkInput(newMessage, {tableId, body}, $language.get());
  const problem = length > 0 && !checked.ok ? checked.fields.body : undefined;

  const change = (typed: string) => {
    setBody(typed);
    return typed ? saveDraft(draft, typed) : removeDraft(draft);
  };

  const send = () => {
    if (!$online.get()) {
      toast(t('problems.offline'), {tone: 'warn', detail: t('textKept')});
    } else if (checked.ok) {
      onSend(checked.value.body);
      change('');
    }
  };

  return (
    <View
      className="border-t border-line bg-card"
      style={{paddingBottom: bottom}}>
      <View className="w-full max-w-2xl gap-1 self-center px-3 py-2">
        {problem || length >= COUNT_FROM ? (
          <View className="flex-row gap-3 px-1">
            <Text
              aria-live="polite"
              variant="caption"
              tone="bad"
              maxFontSizeMultiplier={FIXED_TEXT_SCALE}
              className="flex-1">
              {problem}
            </Text>
            <Text
              variant="caption"
              tone={problem ? 'bad' : 'muted'}
              maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
              {length}/{MAX_MESSAGE_LENGTH}
            </Text>
          </View>
        ) : null}
        <View className="flex-row items-end gap-2">
          <MessageInput value={body} onChange={change} />
          <IconButton
            variant="filled"
            icon={PaperPlane}
            label={t('buttons.send')}
            disabled={!checked.ok}
            onPress={send}
          />
        </View>
      </View>
    </View>
  );
};

export default Composer;
