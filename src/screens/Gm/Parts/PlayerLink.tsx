import {useNavigation} from '@react-navigation/native';
import type {Person} from '@vairolar/core/api/accounts';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import Avatar from '~/component/Avatar';
import Touchable from '~/component/Button/Touchable';
import Text from '~/component/Text';
import {personName} from '~/utils/labels';

type Props = {player: Person; children: ReactNode};

/** A player's face and name over a few facts. A tap opens their profile. */
const PlayerLink = ({player, children}: Props) => {
  const navigation = useNavigation();
  return (
    <Touchable
      disabled={player.displayName === null}
      onPress={() => navigation.navigate('PersonProfile', {userId: player.id})}
      className="min-h-11 shrink grow flex-row gap-3">
      <Avatar person={player} size={44} />
      <View className="flex-1 justify-center gap-1">
        <Text variant="strong">{personName(player)}</Text>
        {children}
      </View>
    </Touchable>
  );
};

export default PlayerLink;
