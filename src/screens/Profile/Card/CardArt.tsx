import type {PublicProfile} from '@vairolar/core/api/accounts/accounts';
import type {Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Logo from '~/assets/brand/logo.svg';
import Icon from '~/component/Icons/Icon';
import Backdrop from '~/screens/Profile/Card/Backdrop';
import {INKS, px, SIZES, type Shape} from '~/screens/Profile/Card/canvas';
import {layoutFor} from '~/screens/Profile/Card/card-layout';
import Identity from '~/screens/Profile/Card/Identity';
import Lettering from '~/screens/Profile/Card/Lettering';
import Portrait from '~/screens/Profile/Card/Portrait';
import Rubric from '~/screens/Profile/Card/Rubric';
import StyleBoxes from '~/screens/Profile/Card/StyleBoxes';
import SystemTiles from '~/screens/Profile/Card/SystemTiles';

type Props = {
  ref: Ref<View>;
  profile: PublicProfile;
  shape: Shape;
  onAvatarSettled: (url: string | null) => void;
};

const CardArt = ({ref, profile, shape, onAvatarSettled}: Props) => {
  const {t} = useTranslation('profile');
  const {width, height} = SIZES[shape];
  const {margin, portrait, identity, sun} = layoutFor(
    shape,
    profile.gameSystems.length,
  );
  const isStory = shape === 'story';
  return (
    <View
      ref={ref}
      collapsable={false}
      style={{
        width: px(width),
        height: px(height),
        backgroundColor: INKS.night,
      }}>
      <Backdrop width={width} height={height} sun={sun} />
      <View
        className="flex-1"
        style={{paddingHorizontal: px(60), paddingVertical: px(margin)}}>
        <View className="flex-row items-center" style={{gap: px(16)}}>
          <Icon as={Logo} size={px(64)} color={INKS.white} />
          <Lettering size={42} ink="white" className="flex-1">
            {t('appName')}
          </Lettering>
          <Lettering face="caps" size={24} ink="gold">
            {t('card.sheet')}
          </Lettering>
        </View>
        <View
          className={`flex-1 items-center justify-center ${isStory ? 'flex-col' : 'flex-row'}`}
          style={{gap: px(isStory ? 12 : 36)}}>
          <Portrait
            person={profile}
            size={portrait}
            onAvatarSettled={onAvatarSettled}
          />
          <Identity profile={profile} width={identity} centered={isStory} />
        </View>
        <View
          style={{
            gap: px(20),
            padding: px(28),
            borderRadius: px(36),
            backgroundColor: INKS.parchment,
          }}>
          <Rubric title={t('card.styles')} />
          <StyleBoxes styles={profile.styles} />
          <Rubric title={t('card.systems')} />
          <SystemTiles gameSystems={profile.gameSystems} />
        </View>
        <View
          className="flex-row items-center justify-between"
          style={{paddingTop: px(24), paddingHorizontal: px(8)}}>
          <Lettering size={34} ink="white">
            {t('card.call')}
          </Lettering>
          <Lettering face="plain" size={28} ink="glow">
            {t('card.findMe')}
          </Lettering>
        </View>
      </View>
    </View>
  );
};

export default CardArt;
