import LinkSimple from '@phosphor-icons/core/assets/regular/link-simple.svg';
import Users from '@phosphor-icons/core/assets/regular/users.svg';
import type {TableCard} from '@vairolar/core/api/tables/tables';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Chip from '~/component/Chip';
import {formatPrice} from '~/utils/labels';

const STATUS_TONES = {open: 'accent', full: 'good', closed: 'muted'} as const;

type Props = {table: TableCard; children?: ReactNode};

const TableChips = ({table, children}: Props) => {
  const {t} = useTranslation('gm');
  const {status, seats, openSeats} = table;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Chip tone={STATUS_TONES[status]} label={t(`tableStatuses.${status}`)} />
      {status !== 'closed' && (
        <Chip
          icon={Users}
          label={t('table.seated', {taken: seats - openSeats, seats})}
        />
      )}
      <Chip label={formatPrice(table.priceCents)} />
      {table.unlisted && <Chip icon={LinkSimple} label={t('table.unlisted')} />}
      {children}
    </View>
  );
};

export default TableChips;
