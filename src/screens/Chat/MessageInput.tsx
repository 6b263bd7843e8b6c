import {useTranslation} from 'react-i18next';
import {StyleSheet, Text, TextInput, View} from 'react-native';
import {useLargeText} from '~/component/large-text';
import {usePalette} from '~/utils/palette';

type Props = {value: string; onChange: (text: string) => void};

const MessageInput = ({value, onChange}: Props) => {
  const {t} = useTranslation('chat');
  const palette = usePalette();
  const mostLines = useLargeText() ? 3 : 5;
  return (
    <View className="flex-1 rounded-3xl border border-edge bg-page">
      {/* An unseen copy sets the height, so that the field grows and shrinks with its text. */}
      <Text
        aria-hidden
        numberOfLines={mostLines}
        style={[styles.text, styles.unseen]}>
        {`${value} `}
      </Text>
      <TextInput
        multiline
        aria-label={t('message')}
        placeholder={t('message')}
        value={value}
        onChangeText={onChange}
        placeholderTextColor={palette.muted}
        cursorColor={palette.accent}
        style={[
          StyleSheet.absoluteFill,
          styles.text,
          styles.input,
          {color: palette.ink, outlineColor: palette.accent},
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  text: {
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: 12,
    fontFamily: 'Inter-Regular',
    fontSize: 16,
    lineHeight: 20,
  },
  unseen: {opacity: 0},
  input: {borderRadius: 23, textAlignVertical: 'top'},
});

export default MessageInput;
