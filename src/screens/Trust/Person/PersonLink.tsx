import {StackActions, useNavigation} from '@react-navigation/native';
import type {Person} from '@vairolar/core/api/accounts/accounts';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import Avatar from '~/component/Avatar';
import Touchable from '~/component/Button/Touchable';
import Text from '~/component/Text';
import {personName} from '~/utils/labels';

type Props = {person: Person; children?: ReactNode};

/** Someone's face and name over a few facts. A tap opens their profile. */
const PersonLink = ({person, children}: Props) => {
  const navigation = useNavigation();
  // Navigating from one profile to another would replace it.
  const open = StackActions.push('PersonProfile', {userId: person.id});
  return (
    <Touchable
      disabled={person.displayName === null}
      onPress={() => navigation.dispatch(open)}
      className="min-h-11 shrink grow flex-row gap-3">
      <Avatar person={person} size={44} />
      <View className="flex-1 justify-center gap-1">
        <Text variant="strong">{personName(person)}</Text>
        {children}
      </View>
    </Touchable>
  );
};

export default PersonLink;
