import {useStore} from '@nanostores/react';
import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Notifier, NotifierRoot} from 'react-native-notifier';
import Toast from '~/component/States/Toast';
import {$toast} from '~/utils/toast';

const clearToast = () => $toast.set(null);

/** The notifier exists only while it shows, or screen readers would find it off screen. */
const ToastHost = () => {
  const shown = useStore($toast);

  useEffect(() => {
    if (!shown) {
      return;
    }
    const {title, detail, tone = 'good', onPress} = shown;
    AccessibilityInfo.announceForAccessibility(
      detail ? `${title}. ${detail}` : title,
    );
    Notifier.showNotification({
      Component: Toast,
      componentProps: {tone},
      title,
      description: detail,
      duration: tone === 'good' ? 3000 : 5000,
      onPress,
      onHidden: () => $toast.get() === shown && clearToast(),
    });
  }, [shown]);
  useEffect(() => clearToast, []);

  return shown && <NotifierRoot key={shown.serial} />;
};

export default ToastHost;
