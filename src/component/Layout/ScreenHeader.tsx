import ArrowLeft from '@phosphor-icons/core/assets/regular/arrow-left.svg';
import type {NativeStackHeaderProps} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import IconButton from '~/component/Button/IconButton';
import {FIXED_TEXT_SCALE} from '~/component/large-text';
import HeaderBar from '~/component/Layout/HeaderBar';
import Text from '~/component/Text';

const ScreenHeader = ({navigation, options}: NativeStackHeaderProps) => {
  const {t} = useTranslation();
  return (
    <HeaderBar>
      <IconButton
        icon={ArrowLeft}
        label={t('buttons.back')}
        onPress={navigation.goBack}
      />
      <Text
        role="heading"
        variant="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={FIXED_TEXT_SCALE}
        className="my-1 flex-1 pr-3">
        {options.title}
      </Text>
      {options.headerRight?.({canGoBack: true})}
    </HeaderBar>
  );
};

export default ScreenHeader;
