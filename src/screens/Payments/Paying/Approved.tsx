import Check from '@phosphor-icons/core/assets/bold/check-bold.svg';
import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import Animated, {ZoomInRotate} from 'react-native-reanimated';
import Logo from '~/assets/brand/logo.svg';
import Icon from '~/component/Icons/Icon';
import Page from '~/component/Layout/Page';
import Text from '~/component/Text';
import type {Navigation} from '~/types/routes';
import {haptic} from '~/utils/haptics';

const CELEBRATION_MS = 2200;

const Approved = () => {
  const {t} = useTranslation('payments');
  const navigation = useNavigation<Navigation>();

  useFocusEffect(
    useCallback(() => {
      haptic('success');
      AccessibilityInfo.announceForAccessibility(t('approved.title'));
      const timer = setTimeout(
        () => navigation.popTo('Home', {segment: 'MyTables'}),
        CELEBRATION_MS,
      );
      return () => clearTimeout(timer);
    }, [navigation, t]),
  );

  return (
    <Page>
      <View className="items-center gap-3 px-2 pt-20">
        <Animated.View entering={ZoomInRotate.duration(450)}>
          <View className="mb-3 rounded-full bg-accent-tint p-7">
            <Icon as={Logo} size={88} tone="accent" />
            <View className="absolute bottom-0 right-0 rounded-full border-4 border-page bg-accent p-2">
              <Icon as={Check} size={22} tone="on-accent" />
            </View>
          </View>
        </Animated.View>
        <Text role="heading" variant="title" className="text-center">
          {t('approved.title')}
        </Text>
        <Text tone="muted" className="text-center">
          {t('approved.text')}
        </Text>
      </View>
    </Page>
  );
};

export default Approved;
