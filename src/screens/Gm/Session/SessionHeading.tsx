import Coins from '@phosphor-icons/core/assets/regular/coins.svg';
import {useNavigation} from '@react-navigation/native';
import type {GmSession} from '@vairolar/core/api/tables/gm';
import type {TableCard} from '@vairolar/core/api/tables/tables';
import {addMinutes} from 'date-fns/addMinutes';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Touchable from '~/component/Button/Touchable';
import Chip from '~/component/Chip';
import Card from '~/component/Layout/Card';
import Text from '~/component/Text';
import {sessionChip, sessionMoney} from '~/screens/Gm/Parts/session-labels';
import TableName from '~/component/Tables/TableName';
import {formatInstant} from '~/utils/dates';
import {tableWhere} from '~/utils/labels';

type Props = {table: TableCard; session: GmSession};

const SessionHeading = ({table, session}: Props) => {
  const {t} = useTranslation('gm');
  const navigation = useNavigation();
  const {startsAt, durationMin, utcOffsetMin, tableId} = session;
  const hours = [startsAt, addMinutes(startsAt, durationMin)]
    .map(instant => formatInstant(instant, utcOffsetMin, 'time'))
    .join(' – ');
  // The quorum has a card of its own.
  const chip = sessionChip({...session, quorum: null});
  const money = sessionMoney(session);

  return (
    <Card>
      <View>
        <Text role="heading" variant="title">
          {formatInstant(startsAt, utcOffsetMin, 'day')}
        </Text>
        <Text tone="muted">{`${hours} · ${tableWhere(table)}`}</Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Chip label={t('sessionStatuses.scheduled')} {...chip} />
        {money ? (
          <Chip icon={Coins} label={t('session.share', {money})} />
        ) : null}
      </View>
      <Touchable
        onPress={() =>
          navigation.navigate('ManageTable', {tableId}, {pop: true})
        }
        className="border-t border-line pt-3">
        <TableName table={table} />
      </Touchable>
    </Card>
  );
};

export default SessionHeading;
