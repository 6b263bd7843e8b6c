import notifee, {
  AndroidImportance,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import palette from '@vairolar/core/palette.json';
import {AppState} from 'react-native';
import {$language} from '~/store/language';
import type {Notifier} from '~/types/notifier';
import {displayName} from '../../app.json';

const TEXTS = {
  pt: {
    channel: 'Mesas e sessões',
    reminder: 'Sua sessão está chegando. Separe os dados!',
  },
  en: {
    channel: 'Tables and sessions',
    reminder: 'Your session is coming up. Get your dice ready!',
  },
};

const texts = () => TEXTS[$language.get()];

const prepare = async (content: Notification): Promise<Notification> => {
  await notifee.requestPermission();
  const channelId = await notifee.createChannel({
    id: 'notices',
    name: texts().channel,
    importance: AndroidImportance.HIGH,
  });
  return {
    ...content,
    title: displayName,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: palette.light.accent,
      pressAction: {id: 'default'},
    },
  };
};

export const localNotifier: Notifier = {
  schedule: async (sessionId, when) => {
    const timestamp = when.getTime();
    // The same id replaces a reminder, so scheduling it twice shows it once.
    const id = `${sessionId}:${timestamp}`;
    const reminder = await prepare({
      id,
      body: texts().reminder,
      data: {sessionId},
    });
    // notifee throws on a time that has passed.
    if (timestamp > Date.now()) {
      await notifee.createTriggerNotification(reminder, {
        type: TriggerType.TIMESTAMP,
        timestamp,
      });
    }
    return id;
  },
  cancel: id => notifee.cancelNotification(id),
  notifyNow: async (userId, text) => {
    // An app in front toasts the notice itself.
    if (AppState.currentState === 'active') {
      return;
    }
    await notifee.displayNotification(
      await prepare({body: text, data: {userId}}),
    );
  },
};
