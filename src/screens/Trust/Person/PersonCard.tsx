import Crown from '@phosphor-icons/core/assets/regular/crown-simple.svg';
import {useStore} from '@nanostores/react';
import type {PublicProfile} from '@vairolar/core/api/accounts/accounts';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Avatar from '~/component/Avatar';
import Chip from '~/component/Chip';
import Card from '~/component/Layout/Card';
import Text from '~/component/Text';
import {LEVEL_ICONS, STYLE_ICONS} from '~/data/play-icons';
import {$me} from '~/store/account';
import {formatInstant} from '~/utils/dates';
import {personName} from '~/utils/labels';

type Props = {person: PublicProfile};

const PersonCard = ({person}: Props) => {
  const {t} = useTranslation('trust');
  const utcOffsetMin = useStore($me)?.utcOffsetMin ?? 0;
  const {level, styles, gameSystems, createdAt} = person;
  return (
    <Card>
      <View className="flex-row items-center gap-4">
        <Avatar person={person} size={72} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="heading">
            {personName(person)}
          </Text>
          <Text variant="small" tone="muted">
            {t('person.since', {
              month: formatInstant(createdAt, utcOffsetMin, 'month'),
            })}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {person.isFounder && (
          <Chip tone="accent" icon={Crown} label={t('founder')} />
        )}
        {level && (
          <Chip
            tone="accent"
            icon={LEVEL_ICONS[level]}
            label={t(`levels.${level}`)}
          />
        )}
        {styles.map(style => (
          <Chip
            key={style}
            icon={STYLE_ICONS[style]}
            label={t(`styles.${style}`)}
          />
        ))}
      </View>
      <Text variant="small" tone="muted">
        {t('person.plays', {
          systems: gameSystems.map(({name}) => name).join(', '),
        })}
      </Text>
    </Card>
  );
};

export default PersonCard;
