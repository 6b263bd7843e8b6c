import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDemand, type Audience} from '~/api/finding/demand-api';
import Field from '~/component/Inputs/Field';
import WeekGrid from '~/component/Inputs/WeekGrid';
import Banner from '~/component/States/Banner';
import {
  slotOfStart,
  startInSlot,
  type Start,
} from '~/screens/TableForm/Demand/cells';
import DemandCell from '~/screens/TableForm/Demand/DemandCell';
import {serverNow} from '~/store/clock';
import {haptic} from '~/utils/haptics';

type Props = {
  audience: Audience;
  value: Start;
  onChange: (start: Start) => void;
};

/** A heat map of who is free. It picks a day and time with or without its counts. */
const DemandGrid = ({audience, value, onChange}: Props) => {
  const {t} = useTranslation('demand');
  const {data, error, offline, refresh} = useDemand(audience);
  const kind = 'tableId' in audience ? 'group' : audience.format;
  const title = t(`titles.${kind}`);
  const chosen = slotOfStart(value);

  const choose = (slot: number) => {
    haptic('select');
    onChange(startInSlot(slot, value.date, serverNow(), data?.times));
  };

  return (
    <Field label={title} hint={t(`hints.${kind}`)}>
      {!data && (error || offline) && (
        <Banner
          announce
          tone="warn"
          title={offline ? t('problems.offline') : undefined}
          text={t('notCounted')}
          action={{label: t('buttons.retry'), onPress: refresh}}
        />
      )}
      <View role="radiogroup" aria-label={title}>
        <WeekGrid
          renderCell={slot => (
            <DemandCell
              slot={slot}
              demand={data}
              chosen={slot === chosen}
              onPress={() => choose(slot)}
            />
          )}
        />
      </View>
    </Field>
  );
};

export default DemandGrid;
