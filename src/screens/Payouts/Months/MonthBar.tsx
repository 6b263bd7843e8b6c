import CaretLeft from '@phosphor-icons/core/assets/regular/caret-left.svg';
import CaretRight from '@phosphor-icons/core/assets/regular/caret-right.svg';
import {addMonths} from 'date-fns/addMonths';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import IconButton from '~/component/Button/IconButton';
import Text from '~/component/Text';
import {formatCalendarDate} from '~/utils/dates';

type Props = {
  month: string;
  firstMonth: string;
  lastMonth: string;
  onChange: (month: string) => void;
};

const MonthBar = ({month, firstMonth, lastMonth, onChange}: Props) => {
  const {t} = useTranslation('payouts');
  const name = formatCalendarDate(month, 'month');
  const step = (by: number) =>
    onChange(format(addMonths(parseISO(month), by), 'yyyy-MM'));
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        variant="card"
        icon={CaretLeft}
        label={t('statement.previous')}
        disabled={month <= firstMonth}
        onPress={() => step(-1)}
      />
      <Text role="heading" variant="heading" className="flex-1 text-center">
        {name.charAt(0).toUpperCase() + name.slice(1)}
      </Text>
      <IconButton
        variant="card"
        icon={CaretRight}
        label={t('statement.next')}
        disabled={month >= lastMonth}
        onPress={() => step(1)}
      />
    </View>
  );
};

export default MonthBar;
