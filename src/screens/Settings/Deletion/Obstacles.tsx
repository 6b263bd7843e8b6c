import {useStore} from '@nanostores/react';
import CalendarBlank from '@phosphor-icons/core/assets/regular/calendar-blank.svg';
import CaretRight from '@phosphor-icons/core/assets/regular/caret-right.svg';
import Hourglass from '@phosphor-icons/core/assets/regular/hourglass.svg';
import Lightbulb from '@phosphor-icons/core/assets/regular/lightbulb.svg';
import {useNavigation} from '@react-navigation/native';
import type {Obstacle} from '@vairolar/core/api/accounts/own-data';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Chip from '~/component/Chip';
import Icon from '~/component/Icons/Icon';
import Card from '~/component/Layout/Card';
import Fact from '~/component/Rows/Fact';
import Banner from '~/component/States/Banner';
import Text from '~/component/Text';
import {$me} from '~/store/account';
import {formatInstant} from '~/utils/dates';
import {formatMoney} from '~/utils/labels';

type Props = {obstacles: Obstacle[]};

const Obstacles = ({obstacles}: Props) => {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const offset = useStore($me)?.utcOffsetMin ?? 0;
  const at = (instant: string) => ({
    when: formatInstant(instant, offset, 'dayTime'),
  });
  const allClearAt = obstacles[0]?.clearsAt;
  const rolesThatCanAct = new Set(
    obstacles.filter(({clearsAt}) => clearsAt).map(({role}) => role),
  );

  const open = ({role, tableId, sessionId}: Obstacle) =>
    role === 'gm'
      ? navigation.navigate('ManageSession', {tableId, sessionId})
      : navigation.navigate('TableDetail', {tableId});

  return (
    <>
      <Banner
        tone="warn"
        title={t('deletion.blocked')}
        text={
          allClearAt
            ? t('deletion.blockedUntil', at(allClearAt))
            : t('deletion.blockedByDispute')
        }
      />
      {obstacles.map(obstacle => (
        <Card key={obstacle.sessionId} onPress={() => open(obstacle)}>
          <View className="flex-row items-center gap-2">
            <View className="flex-1 gap-1.5">
              <Text variant="strong">{obstacle.tableTitle}</Text>
              <Chip
                tone="warn"
                label={t(`deletion.${obstacle.kind}`, {
                  amount: formatMoney(obstacle.amountCents),
                })}
              />
              <Fact
                icon={CalendarBlank}
                text={t('deletion.session', at(obstacle.startsAt))}
              />
              <Fact
                icon={Hourglass}
                text={
                  obstacle.clearsAt
                    ? t('deletion.clears', at(obstacle.clearsAt))
                    : t('deletion.awaitsTeam')
                }
              />
            </View>
            <Icon as={CaretRight} size={16} tone="muted" />
          </View>
        </Card>
      ))}
      {[...rolesThatCanAct].map(role => (
        <Fact key={role} icon={Lightbulb} text={t(`deletion.sooner.${role}`)} />
      ))}
    </>
  );
};

export default Obstacles;
