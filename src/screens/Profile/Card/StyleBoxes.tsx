import CheckCircle from '@phosphor-icons/core/assets/fill/check-circle-fill.svg';
import Circle from '@phosphor-icons/core/assets/regular/circle.svg';
import type {PublicProfile} from '@vairolar/core/api/accounts/accounts';
import {STYLES} from '@vairolar/core/rules/styles';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Icon from '~/component/Icons/Icon';
import {STYLE_ICONS} from '~/data/play-icons';
import {INKS, px} from '~/screens/Profile/Card/canvas';
import Lettering from '~/screens/Profile/Card/Lettering';

type Props = Pick<PublicProfile, 'styles'>;

/** All three styles, ticked like the skills on a character sheet. */
const StyleBoxes = ({styles}: Props) => {
  const {t} = useTranslation();
  return (
    <View className="flex-row" style={{gap: px(14)}}>
      {STYLES.map(style => {
        const isTicked = styles.includes(style);
        return (
          <View
            key={style}
            className="flex-1 items-center justify-center"
            style={{
              height: px(148),
              gap: px(6),
              borderRadius: px(22),
              borderWidth: px(3),
              borderColor: isTicked ? INKS.night : INKS.gold,
              backgroundColor: isTicked ? INKS.night : INKS.parchment,
            }}>
            <View className="absolute" style={{top: px(12), left: px(12)}}>
              <Icon
                as={isTicked ? CheckCircle : Circle}
                size={px(36)}
                color={isTicked ? INKS.glow : INKS.gold}
              />
            </View>
            <Icon as={STYLE_ICONS[style]} size={px(72)} color={INKS.gold} />
            <Lettering
              size={isTicked ? 30 : 24}
              ink={isTicked ? 'white' : 'bronze'}>
              {t(`styles.${style}`)}
            </Lettering>
          </View>
        );
      })}
    </View>
  );
};

export default StyleBoxes;
