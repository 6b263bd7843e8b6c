import type {PublicProfile} from '@vairolar/core/api/accounts/accounts';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Icon from '~/component/Icons/Icon';
import {LEVEL_ICONS} from '~/data/play-icons';
import {INKS, px} from '~/screens/Profile/Card/canvas';
import Lettering from '~/screens/Profile/Card/Lettering';
import {nameSize} from '~/screens/Profile/Card/name-size';

type Props = {profile: PublicProfile; width: number; centered: boolean};

const Identity = ({
  profile: {displayName, level, isFounder},
  width,
  centered,
}: Props) => {
  const {t} = useTranslation('profile');
  return (
    <View
      className={centered ? 'items-center' : 'items-start'}
      style={{width: px(width), gap: px(16)}}>
      {isFounder && (
        <Lettering face="caps" size={24} ink="gold">
          {t('founder')}
        </Lettering>
      )}
      <Lettering
        size={nameSize(displayName ?? '', width, 100)}
        ink="white"
        numberOfLines={4}
        className={`w-full ${centered ? 'text-center' : 'text-left'}`}>
        {displayName}
      </Lettering>
      {level && (
        <View
          className="flex-row items-center"
          style={{
            gap: px(14),
            height: px(72),
            paddingHorizontal: px(26),
            borderRadius: px(18),
            backgroundColor: INKS.gold,
          }}>
          <Icon as={LEVEL_ICONS[level]} size={px(44)} color={INKS.night} />
          <Lettering face="caps" size={22} ink="night">
            {t('card.level')}
          </Lettering>
          <Lettering size={38} ink="night">
            {t(`levels.${level}`)}
          </Lettering>
        </View>
      )}
    </View>
  );
};

export default Identity;
