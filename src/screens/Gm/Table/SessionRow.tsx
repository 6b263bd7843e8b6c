import CaretRight from '@phosphor-icons/core/assets/regular/caret-right.svg';
import {useNavigation} from '@react-navigation/native';
import type {GmSession} from '@vairolar/core/api/tables/gm';
import {View} from 'react-native';
import Touchable from '~/component/Button/Touchable';
import Chip from '~/component/Chip';
import Icon from '~/component/Icons/Icon';
import Text from '~/component/Text';
import {
  headCount,
  sessionChip,
  sessionMoney,
} from '~/screens/Gm/Parts/session-labels';
import {formatInstant} from '~/utils/dates';

type Props = {session: GmSession};

const SessionRow = ({session}: Props) => {
  const navigation = useNavigation();
  const {id: sessionId, tableId} = session;
  const chip = sessionChip(session);
  const summary = [headCount(session), sessionMoney(session)]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable
      onPress={() => navigation.navigate('ManageSession', {tableId, sessionId})}
      className="min-h-14 flex-row items-center gap-3 px-4 py-3">
      <View className="flex-1 gap-1">
        <Text>{formatInstant(session.startsAt, session.utcOffsetMin)}</Text>
        {summary ? (
          <Text variant="small" tone="muted">
            {summary}
          </Text>
        ) : null}
        {chip && <Chip {...chip} />}
      </View>
      <Icon as={CaretRight} size={16} tone="muted" />
    </Touchable>
  );
};

export default SessionRow;
