import {AccessibilityInfo} from 'react-native';
import {Notifier} from 'react-native-notifier';
import type {ElementType} from 'react';
import type {Tone} from '~/utils/palette';

type Options = {tone?: Tone; detail?: string; onPress?: () => void};

export const toast = (
  title: string,
  {tone = 'good', detail, onPress}: Options = {},
) => {
  AccessibilityInfo.announceForAccessibility(title);
  Notifier.showNotification<ElementType>({
    title,
    description: detail,
    duration: tone === 'good' ? 3000 : 5000,
    componentProps: {tone},
    onPress,
  });
};
