import CaretRight from '@phosphor-icons/core/assets/regular/caret-right.svg';
import Crown from '@phosphor-icons/core/assets/regular/crown-simple.svg';
import {useNavigation} from '@react-navigation/native';
import type {Person, PublicProfile} from '@vairolar/core/api/accounts/accounts';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Avatar from '~/component/Avatar';
import Chip from '~/component/Chip';
import Icon from '~/component/Icons/Icon';
import Card from '~/component/Layout/Card';
import Section from '~/component/Layout/Section';
import Text from '~/component/Text';
import {LEVEL_ICONS} from '~/data/play-icons';
import GmStanding from '~/screens/Trust/Person/GmStanding';
import {formatInstant} from '~/utils/dates';
import {personName} from '~/utils/labels';

type Props = {gm: Person & Partial<PublicProfile>; utcOffsetMin: number};

const SYSTEMS_SHOWN = 4;

const GmSection = ({gm, utcOffsetMin}: Props) => {
  const {t} = useTranslation('table');
  const {navigate} = useNavigation();
  const {level, createdAt, gameSystems = []} = gm;
  return (
    <Section title={t('gm.title')}>
      <Card onPress={() => navigate('PersonProfile', {userId: gm.id})}>
        <View className="flex-row items-center gap-3">
          <Avatar person={gm} size={48} />
          <View className="flex-1">
            <Text variant="strong">{personName(gm)}</Text>
            {createdAt ? (
              <Text variant="small" tone="muted">
                {t('gm.since', {
                  month: formatInstant(createdAt, utcOffsetMin, 'month'),
                })}
              </Text>
            ) : null}
          </View>
          <Icon as={CaretRight} size={16} tone="muted" />
        </View>
        <GmStanding gmId={gm.id} />
        {gm.isFounder || level ? (
          <View className="flex-row flex-wrap gap-1.5">
            {gm.isFounder && (
              <Chip tone="accent" icon={Crown} label={t('founder')} />
            )}
            {level && (
              <Chip icon={LEVEL_ICONS[level]} label={t(`levels.${level}`)} />
            )}
            {gameSystems.slice(0, SYSTEMS_SHOWN).map(({id, name}) => (
              <Chip key={id} label={name} />
            ))}
          </View>
        ) : null}
      </Card>
    </Section>
  );
};

export default GmSection;
