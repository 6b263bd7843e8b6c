import {DAY_PARTS} from '@vairolar/core/rules/slots';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FIXED_TEXT_SCALE} from '~/component/large-text';
import Text from '~/component/Text';
import {WEEKDAYS, weekdayName} from '~/utils/week';

// Any larger, "Afternoon" would run into its neighbours.
const DAY_PART_SCALE = 1.2;

type Props = {
  /** Draws one slot. Give it `grow` to fill its cell, which is at least 44 points each way. */
  renderCell: (slot: number) => ReactNode;
};

/** Days run down the side: seven columns and their labels would not fit a thumb at 360 wide. */
const WeekGrid = ({renderCell}: Props) => {
  const {t} = useTranslation();
  return (
    <View className="gap-1 rounded-xl bg-card p-3">
      <View aria-hidden className="flex-row gap-1 pb-1">
        <View className="w-12" />
        {DAY_PARTS.map(part => (
          <View key={part} className="flex-1 items-center">
            <Text
              variant="label"
              maxFontSizeMultiplier={DAY_PART_SCALE}
              className="-mx-1">
              {t(`dayParts.${part}`)}
            </Text>
            <Text
              variant="caption"
              tone="muted"
              maxFontSizeMultiplier={FIXED_TEXT_SCALE}
              className="text-center">
              {t(`dayPartHours.${part}`)}
            </Text>
          </View>
        ))}
      </View>
      {WEEKDAYS.map((weekday, day) => (
        <View key={weekday} className="flex-row gap-1">
          <Text
            aria-hidden
            variant="label"
            maxFontSizeMultiplier={FIXED_TEXT_SCALE}
            className="w-12 self-center">
            {weekdayName(day, 'short')}
          </Text>
          {DAY_PARTS.map((part, index) => (
            <View key={part} className="min-h-11 flex-1">
              {renderCell(day * DAY_PARTS.length + index)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
};

export default WeekGrid;
