import Haptics from 'react-native-haptic-feedback';

const FEELS = {
  select: 'selection',
  decide: 'impactMedium',
  success: 'notificationSuccess',
} as const;

export const haptic = (feel: keyof typeof FEELS) =>
  Haptics.trigger(FEELS[feel]);
