import BookOpen from '@phosphor-icons/core/assets/regular/book-open.svg';
import CalendarCheck from '@phosphor-icons/core/assets/regular/calendar-check.svg';
import CalendarX from '@phosphor-icons/core/assets/regular/calendar-x.svg';
import Hourglass from '@phosphor-icons/core/assets/regular/hourglass.svg';
import MaskHappy from '@phosphor-icons/core/assets/regular/mask-happy.svg';
import type {SeatRequest} from '@vairolar/core/api/tables/gm';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Chip from '~/component/Chip';
import Fact from '~/component/Rows/Fact';
import Text from '~/component/Text';
import {LEVEL_ICONS} from '~/data/play-icons';
import PersonLink from '~/screens/Trust/Person/PersonLink';
import RecordFact from '~/screens/Trust/Person/RecordFact';
import SafetyMenu from '~/screens/Trust/Safety/SafetyMenu';
import {useNow} from '~/store/clock';
import {formatRelative} from '~/utils/dates';
import {slotName} from '~/utils/week';

const SYSTEMS_SHOWN = 3;

type Props = {request: SeatRequest};

const RequestFacts = ({request}: Props) => {
  const {t} = useTranslation('gm');
  const now = useNow();
  const {player, message, score, slots, sharedSlots} = request;
  const busySlots = slots.filter(slot => !sharedSlots.includes(slot));
  const systems = player.gameSystems.map(system => system.name);
  const moreSystems =
    systems.length > SYSTEMS_SHOWN
      ? `\u00a0+${systems.length - SYSTEMS_SHOWN}`
      : '';

  return (
    <>
      <View className="flex-row items-start">
        <PersonLink person={player}>
          <Text variant="small" tone="muted">
            {t('requests.asked', {
              when: formatRelative(request.createdAt, now),
            })}
          </Text>
        </PersonLink>
        <SafetyMenu person={player} subject="user" subjectId={player.id} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Chip tone="accent" label={t('requests.match', {score})} />
        {player.level && (
          <Chip
            icon={LEVEL_ICONS[player.level]}
            label={t(`levels.${player.level}`)}
          />
        )}
        {request.fromWaitlist && (
          <Chip icon={Hourglass} label={t('requests.fromWaitlist')} />
        )}
      </View>
      <View className="gap-1">
        <RecordFact as="player" record={request.record} />
        {busySlots.length > 0 ? (
          <Fact
            icon={CalendarX}
            tone="warn"
            text={t('requests.busyAt', {
              slots: busySlots.map(slot => slotName(slot, 'short')).join(', '),
            })}
          />
        ) : (
          slots.length > 0 && (
            <Fact icon={CalendarCheck} text={t('requests.allSlots')} />
          )
        )}
        <Fact
          icon={MaskHappy}
          text={player.styles.map(style => t(`styles.${style}`)).join(', ')}
        />
        <Fact
          icon={BookOpen}
          text={systems.slice(0, SYSTEMS_SHOWN).join(', ') + moreSystems}
        />
      </View>
      {message ? (
        <View className="rounded-xl rounded-tl-sm bg-page p-3">
          <Text variant="small">{message}</Text>
        </View>
      ) : null}
    </>
  );
};

export default RequestFacts;
