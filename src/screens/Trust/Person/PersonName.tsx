import type {Person} from '@vairolar/core/api/accounts/accounts';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import Avatar from '~/component/Avatar';
import {useLargeText} from '~/component/large-text';
import Text from '~/component/Text';
import {personName} from '~/utils/labels';

type Props = {person: Person; children?: ReactNode};

/** Someone's face and name over a few facts, for the inside of a row. */
const PersonName = ({person, children}: Props) => {
  const largeText = useLargeText();
  return (
    <>
      {!largeText && <Avatar person={person} size={44} />}
      <View className="flex-1 justify-center gap-1">
        <Text variant="strong">{personName(person)}</Text>
        {children}
      </View>
    </>
  );
};

export default PersonName;
