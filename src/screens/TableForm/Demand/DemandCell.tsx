import Check from '@phosphor-icons/core/assets/bold/check-bold.svg';
import Fire from '@phosphor-icons/core/assets/fill/fire-fill.svg';
import {FEWEST_SHOWN} from '@vairolar/core/api/finding/demand';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Demand} from '~/api/finding/demand-api';
import Touchable from '~/component/Button/Touchable';
import Icon from '~/component/Icons/Icon';
import {FIXED_TEXT_SCALE} from '~/component/large-text';
import Text from '~/component/Text';
import {slotName} from '~/utils/week';

// Any deeper, and ink would lose its contrast in the dark theme.
const DEEPEST_TINT = 0.42;
// With more slots tied for the best, none stands out.
const MOST_FLAMES = 3;

type Props = {
  slot: number;
  demand?: Demand;
  chosen: boolean;
  onPress: () => void;
};

const DemandCell = ({slot, demand, chosen, onPress}: Props) => {
  const {t, i18n} = useTranslation('demand');
  const counts = demand?.slots ?? [];
  const count = counts[slot];
  const players = demand?.players;
  const heat = count ? count / Math.max(...counts.map(Number)) : 0;
  const isBest =
    heat === 1 && counts.filter(other => other === count).length <= MOST_FLAMES;
  const plainTone = count ? 'ink' : 'muted';
  const tone = chosen ? 'on-accent' : plainTone;

  const describe = () => {
    const name = slotName(slot);
    if (count === undefined) {
      return {figure: chosen ? '' : '·', label: name};
    }
    if (count === null) {
      const label = t('few', {slot: name, count: FEWEST_SHOWN});
      return {figure: `< ${FEWEST_SHOWN}`, label};
    }
    return players
      ? {
          figure: `${count}/${players}`,
          label: t('members', {slot: name, count, players}),
        }
      : {
          figure: count.toLocaleString(i18n.language),
          label: t('players', {slot: name, count}),
        };
  };
  const {figure, label} = describe();

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      onPress={onPress}
      className={`grow flex-row flex-wrap content-center items-center justify-center gap-x-1 rounded-lg px-1 ${chosen ? 'bg-accent' : 'bg-page'}`}>
      <View
        className="absolute inset-0 rounded-lg bg-accent"
        style={{opacity: heat * DEEPEST_TINT}}
      />
      {(chosen || isBest) && (
        <View>
          <Icon as={chosen ? Check : Fire} size={14} tone={tone} />
        </View>
      )}
      {figure ? (
        <Text
          variant={count ? 'label' : 'caption'}
          tone={tone}
          maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
          {figure}
        </Text>
      ) : null}
    </Touchable>
  );
};

export default DemandCell;
