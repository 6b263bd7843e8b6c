import Clipboard from '@react-native-clipboard/clipboard';
import {t} from 'i18next';
import {haptic} from '~/utils/haptics';
import {toast} from '~/utils/toast';

export const copyText = (text: string, message: string = t('copied')) => {
  Clipboard.setString(text);
  haptic('success');
  toast(message);
};
