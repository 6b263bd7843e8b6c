import Check from '@phosphor-icons/core/assets/bold/check-bold.svg';
import Clock from '@phosphor-icons/core/assets/regular/clock.svg';
import type {TableCard} from '@vairolar/core/api/tables/tables';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Chip from '~/component/Chip';
import {useLargeText} from '~/component/large-text';
import {STYLE_ICONS} from '~/data/play-icons';
import ScoreRing from '~/screens/Discover/Card/ScoreRing';
import {slotName} from '~/utils/week';

const NAMED_SLOTS = 2;

type Props = {table: TableCard};

/** The score and why: the table's slots and styles, ticked where the viewer shares them. */
const CardMatch = ({
  table: {score, slots, sharedSlots, styles, sharedStyles},
}: Props) => {
  const {t} = useTranslation('discover');
  const largeText = useLargeText();
  const named = sharedSlots.slice(0, NAMED_SLOTS);
  const names = named.map(slot => slotName(slot, 'short')).join(', ');
  const sharedTimes =
    named.length === slots.length
      ? names
      : t('match.someSlots', {
          names,
          shared: sharedSlots.length,
          all: slots.length,
        });

  const reasons = [
    {
      label: names ? sharedTimes : t('match.noSlot'),
      icon: Clock,
      shared: named.length > 0,
    },
    ...styles.map(style => ({
      label: t(`styles.${style}`),
      icon: STYLE_ICONS[style],
      shared: sharedStyles.includes(style),
    })),
  ];
  const spoken = [
    t('match.score', {score}),
    ...reasons.map(({label, shared}) =>
      shared ? t('match.shared', {label}) : label,
    ),
  ].join('. ');

  return (
    <View
      accessible
      role="img"
      aria-label={spoken}
      className={`gap-3 ${largeText ? 'flex-col items-start' : 'flex-row items-center'}`}>
      <ScoreRing score={score} />
      <View
        className={`flex-row flex-wrap gap-1 ${largeText ? 'w-full' : 'flex-1'}`}>
        {reasons.map(({label, icon, shared}) => (
          <Chip
            key={label}
            label={label}
            icon={shared ? Check : icon}
            tone={shared ? 'accent' : 'muted'}
          />
        ))}
      </View>
    </View>
  );
};

export default CardMatch;
