import {StackActions, useNavigation} from '@react-navigation/native';
import type {Person} from '@vairolar/core/api/accounts/accounts';
import type {ReactNode} from 'react';
import Touchable from '~/component/Button/Touchable';
import PersonName from '~/screens/Trust/Person/PersonName';

type Props = {person: Person; children?: ReactNode};

const PersonLink = ({person, children}: Props) => {
  const navigation = useNavigation();
  // Navigating from one profile to another would replace it.
  const open = StackActions.push('PersonProfile', {userId: person.id});
  return (
    <Touchable
      disabled={person.displayName === null}
      onPress={() => navigation.dispatch(open)}
      className="min-h-11 shrink grow flex-row gap-3">
      <PersonName person={person}>{children}</PersonName>
    </Touchable>
  );
};

export default PersonLink;
