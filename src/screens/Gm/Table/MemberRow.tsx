import Check from '@phosphor-icons/core/assets/regular/check.svg';
import SkipForward from '@phosphor-icons/core/assets/regular/skip-forward.svg';
import UserMinus from '@phosphor-icons/core/assets/regular/user-minus.svg';
import type {Member} from '@vairolar/core/api/tables/gm';
import type {TableCard} from '@vairolar/core/api/tables/tables';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {removePlayer, useRemovalRefund} from '~/api/tables/gm-api';
import IconButton from '~/component/Button/IconButton';
import Chip from '~/component/Chip';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';
import Text from '~/component/Text';
import RefundNote from '~/screens/Gm/Parts/RefundNote';
import {useConfirmation} from '~/api/use-confirmation';
import PersonLink from '~/screens/Trust/Person/PersonLink';
import {formatInstant} from '~/utils/dates';
import {personName} from '~/utils/labels';

type Props = {table: TableCard; member: Member};

const MemberRow = ({table, member}: Props) => {
  const {t} = useTranslation('gm');
  const {membershipId, player, paidAhead, dueAt, skipsNext, record} = member;
  const name = personName(player);
  const removal = useConfirmation(
    () => removePlayer(membershipId),
    t('members.removed', {name}),
  );
  const refund = useRemovalRefund(membershipId, removal.sheet.open);
  const notes = [
    dueAt &&
      t(paidAhead > 0 ? 'members.nextDueBy' : 'members.dueBy', {
        when: formatInstant(dueAt, table.utcOffsetMin),
      }),
    record.skipped > 0 &&
      t('members.skipped', {times: record.skipped, count: record.sessions}),
    record.absent > 0 && t('members.absent', {count: record.absent}),
  ].filter(Boolean);

  return (
    <View className="flex-row items-start py-3 pl-4 pr-1">
      <PersonLink person={player}>
        {(paidAhead > 0 || skipsNext) && (
          <View className="flex-row flex-wrap gap-1.5">
            {paidAhead > 0 && (
              <Chip
                tone="good"
                icon={Check}
                label={t('members.paidAhead', {count: paidAhead})}
              />
            )}
            {skipsNext && (
              <Chip icon={SkipForward} label={t('members.skipsNext')} />
            )}
          </View>
        )}
        {notes.length > 0 && (
          <Text variant="small" tone="muted">
            {notes.join('\n')}
          </Text>
        )}
      </PersonLink>
      <IconButton
        icon={UserMinus}
        label={t('members.removeName', {name})}
        onPress={removal.ask}
      />
      <ConfirmSheet
        {...removal.sheet}
        danger
        query={refund}
        title={t('members.removeTitle', {name})}
        message={t('members.removeText')}
        confirmLabel={t('members.removeConfirm')}>
        <RefundNote refund={refund.data} table={table} />
      </ConfirmSheet>
    </View>
  );
};

export default MemberRow;
