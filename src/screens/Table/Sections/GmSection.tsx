import CaretRight from '@phosphor-icons/core/assets/regular/caret-right.svg';
import {useNavigation} from '@react-navigation/native';
import type {Person, PublicProfile} from '@vairolar/core/api/accounts/accounts';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePerson} from '~/api/trust/people-api';
import Icon from '~/component/Icons/Icon';
import Card from '~/component/Layout/Card';
import Section from '~/component/Layout/Section';
import PersonBadges from '~/screens/Trust/Person/PersonBadges';
import PersonName from '~/screens/Trust/Person/PersonName';
import RatingFact from '~/screens/Trust/Person/RatingFact';
import RecordFact from '~/screens/Trust/Person/RecordFact';

type Props = {gm: Person & Partial<PublicProfile>};

const GmSection = ({gm}: Props) => {
  const {t} = useTranslation('table');
  const {navigate} = useNavigation();
  const {data: profile} = usePerson(gm.id);

  return (
    <Section title={t('gm')}>
      <Card onPress={() => navigate('PersonProfile', {userId: gm.id})}>
        <View className="flex-row items-center gap-3">
          <PersonName person={gm}>
            <View className="flex-row flex-wrap gap-1.5">
              <PersonBadges person={gm} />
            </View>
          </PersonName>
          <Icon as={CaretRight} size={16} tone="muted" />
        </View>
        {profile && (
          <View className="gap-1">
            <RatingFact rating={profile.rating} />
            <RecordFact as="gm" record={profile.gmRecord} />
          </View>
        )}
      </Card>
    </Section>
  );
};

export default GmSection;
