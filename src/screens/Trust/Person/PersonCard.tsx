import {useStore} from '@nanostores/react';
import type {PersonProfile} from '@vairolar/core/api/trust/people';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Avatar from '~/component/Avatar';
import Card from '~/component/Layout/Card';
import StyleChips from '~/component/Tables/StyleChips';
import Text from '~/component/Text';
import PersonBadges from '~/screens/Trust/Person/PersonBadges';
import RatingFact from '~/screens/Trust/Person/RatingFact';
import SafetyMenu from '~/screens/Trust/Safety/SafetyMenu';
import {$me} from '~/store/account';
import {formatInstant} from '~/utils/dates';
import {personName} from '~/utils/labels';

type Props = {person: PersonProfile};

const PersonCard = ({person}: Props) => {
  const {t} = useTranslation('trust');
  const utcOffsetMin = useStore($me)?.utcOffsetMin ?? 0;
  const {styles, gameSystems, createdAt} = person;

  return (
    <Card>
      <View className="gap-1 pt-1">
        <View className="items-center pb-2">
          <Avatar person={person} size={88} />
        </View>
        <Text role="heading" variant="title" className="text-center">
          {personName(person)}
        </Text>
        <Text variant="small" tone="muted" className="text-center">
          {t('person.since', {
            month: formatInstant(createdAt, utcOffsetMin, 'month'),
          })}
        </Text>
        <View className="items-center">
          <RatingFact rating={person.rating} />
        </View>
      </View>
      <View className="flex-row flex-wrap justify-center gap-1.5">
        <PersonBadges person={person} />
        <StyleChips styles={styles} />
      </View>
      <Text variant="small" tone="muted" className="text-center">
        {t('person.plays', {
          systems: gameSystems.map(({name}) => name).join(', '),
        })}
      </Text>
      <View className="absolute right-4 top-2">
        <SafetyMenu person={person} subject="user" subjectId={person.id} />
      </View>
    </Card>
  );
};

export default PersonCard;
