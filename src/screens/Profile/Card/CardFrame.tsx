import type {PublicProfile} from '@vairolar/core/api/accounts/accounts';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {px, SIZES, type Shape} from '~/screens/Profile/Card/canvas';

type Props = {profile: PublicProfile; shape: Shape; children: ReactNode};

/** Shrinks the full-size card into the room that is left, and reads it out as one image. */
const CardFrame = ({profile, shape, children}: Props) => {
  const {t} = useTranslation('profile');
  const [room, setRoom] = useState({width: 1, height: 1});
  const width = px(SIZES[shape].width);
  const height = px(SIZES[shape].height);
  const scale = Math.min(room.width / width, room.height / height);
  return (
    <View
      accessible
      role="img"
      aria-label={t('card.description', {
        name: profile.displayName,
        level: profile.level && t(`levels.${profile.level}`),
        styles: profile.styles.map(style => t(`styles.${style}`)).join(', '),
        systems: profile.gameSystems.map(system => system.name).join(', '),
      })}
      onLayout={({nativeEvent: {layout}}) =>
        layout.height > 0 && setRoom(layout)
      }
      className="flex-1 overflow-hidden">
      <View
        aria-hidden
        className="absolute overflow-hidden"
        style={{
          width,
          height,
          left: (room.width - width) / 2,
          top: (room.height - height) / 2,
          borderRadius: px(40),
          transform: [{scale}],
        }}>
        {children}
      </View>
    </View>
  );
};

export default CardFrame;
