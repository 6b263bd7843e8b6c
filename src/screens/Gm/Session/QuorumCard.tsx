import type {GmSession} from '@vairolar/core/api/tables/gm';
import type {TableCard} from '@vairolar/core/api/tables/tables';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {runAnyway} from '~/api/tables/gm-api';
import Button from '~/component/Button/Button';
import Card from '~/component/Layout/Card';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';
import Text from '~/component/Text';
import {useConfirmation} from '~/api/use-confirmation';
import {formatInstant} from '~/utils/dates';

type Props = {table: TableCard; session: GmSession};

const QuorumCard = ({table, session}: Props) => {
  const {t} = useTranslation('gm');
  const running = useConfirmation(
    () => runAnyway(session.id),
    t('sessions.isOn'),
  );
  const {quorum} = session;
  if (!quorum) {
    return null;
  }
  const {players, minPlayers, cutOffAt} = quorum;
  const isShort = players < minPlayers;
  const risk = cutOffAt
    ? t(table.priceCents > 0 ? 'quorum.cutOffPaid' : 'quorum.cutOff', {
        minPlayers,
        when: formatInstant(cutOffAt, session.utcOffsetMin),
      })
    : t('quorum.safe');

  return (
    <Card>
      <Text variant="heading" tone={isShort ? 'ink' : 'good'}>
        {isShort ? t('sessions.short', quorum) : t('sessions.isOn')}
      </Text>
      <View aria-hidden className="flex-row gap-1.5">
        {Array.from({length: minPlayers}, (_, index) => (
          <View
            key={index}
            className={`h-2 flex-1 rounded-full ${index < players ? 'bg-accent' : 'bg-line'}`}
          />
        ))}
      </View>
      <Text variant="small" tone="muted">
        {isShort ? risk : t('quorum.reached', quorum)}
      </Text>
      {isShort && session.actions.includes('run_anyway') && (
        <Button
          variant="tonal"
          label={t('quorum.runAnyway')}
          onPress={running.ask}
        />
      )}
      <ConfirmSheet
        {...running.sheet}
        title={t('quorum.runTitle')}
        message={t('quorum.runText')}
        confirmLabel={t('quorum.runConfirm')}
      />
    </Card>
  );
};

export default QuorumCard;
