import User from '@phosphor-icons/core/assets/regular/user.svg';
import type {Person} from '@vairolar/core/api/accounts/accounts';
import {Image, View} from 'react-native';
import Icon from '~/component/Icons/Icon';
import Text from '~/component/Text';

type Props = {person: Pick<Person, 'displayName' | 'avatarUrl'>; size?: number};

const initialsOf = (name: string) =>
  name
    .split(' ')
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();

/** The initials lie under the picture, so they show while it loads and if it fails. */
const Avatar = ({person: {displayName, avatarUrl}, size = 40}: Props) => (
  <View
    aria-hidden
    className="items-center justify-center overflow-hidden rounded-full bg-accent-tint"
    style={{width: size, height: size}}>
    {displayName ? (
      <Text
        variant="heading"
        tone="accent"
        allowFontScaling={false}
        style={{fontSize: Math.max(12, size * 0.36), lineHeight: size * 0.6}}>
        {initialsOf(displayName)}
      </Text>
    ) : (
      <Icon as={User} size={size / 2} tone="accent" />
    )}
    {avatarUrl ? (
      <Image source={{uri: avatarUrl}} className="absolute h-full w-full" />
    ) : null}
  </View>
);

export default Avatar;
