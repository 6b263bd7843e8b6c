import {useStore} from '@nanostores/react';
import ShareNetwork from '@phosphor-icons/core/assets/regular/share-network.svg';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAction} from '~/api/use-action';
import FloatingAction from '~/component/Button/FloatingAction';
import SegmentedControl from '~/component/Inputs/SegmentedControl';
import {FIXED_TEXT_SCALE} from '~/component/large-text';
import {usePageScroll} from '~/component/Layout/use-page-scroll';
import Text from '~/component/Text';
import {SHAPES, SIZES, type Shape} from '~/screens/Profile/Card/canvas';
import CardArt from '~/screens/Profile/Card/CardArt';
import CardFrame from '~/screens/Profile/Card/CardFrame';
import {$me} from '~/store/account';
import {runtime} from '~/store/runtime';

const ProfileCard = () => {
  const {t} = useTranslation('profile');
  const me = useStore($me);
  const {scrollProps} = usePageScroll(true);
  const art = useRef<View>(null);
  const [shape, setShape] = useState<Shape>('feed');
  const [settledUrl, setSettledUrl] = useState<string | null>(null);

  const share = useAction(async () => {
    const {capture, shareImage} = runtime().device;
    await shareImage(await capture(art, SIZES[shape]));
  });

  if (!me) {
    return null;
  }
  const awaitsAvatar = me.avatarUrl !== null && me.avatarUrl !== settledUrl;
  return (
    <View className="flex-1 bg-page">
      <View
        className="w-full max-w-2xl flex-1 gap-3 self-center px-4 pt-2"
        style={scrollProps.contentContainerStyle}>
        <SegmentedControl
          label={t('card.shape')}
          segments={SHAPES.map(value => ({value, label: t(`card.${value}`)}))}
          value={shape}
          onChange={setShape}
        />
        <CardFrame profile={me} shape={shape}>
          <CardArt
            ref={art}
            profile={me}
            shape={shape}
            onAvatarSettled={setSettledUrl}
          />
        </CardFrame>
        <Text
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={FIXED_TEXT_SCALE}
          className="text-center">
          {t('card.private')}
        </Text>
      </View>
      <FloatingAction
        icon={ShareNetwork}
        label={t('buttons.share')}
        busy={share.busy || awaitsAvatar}
        onPress={share.run}
      />
    </View>
  );
};

export default ProfileCard;
