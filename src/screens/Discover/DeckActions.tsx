import HandWaving from '@phosphor-icons/core/assets/fill/hand-waving-fill.svg';
import X from '@phosphor-icons/core/assets/bold/x-bold.svg';
import ArrowUUpLeft from '@phosphor-icons/core/assets/regular/arrow-u-up-left.svg';
import SlidersHorizontal from '@phosphor-icons/core/assets/regular/sliders-horizontal.svg';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from '~/component/Button/Button';
import IconButton from '~/component/Button/IconButton';
import Touchable from '~/component/Button/Touchable';
import Icon from '~/component/Icons/Icon';
import type {Direction} from '~/store/finding/swipes';

type Props = {
  canDecide: boolean;
  filterCount: number;
  onDecide: (direction: Direction) => void;
  onUndo?: () => void;
  onFilter: () => void;
};

const DeckActions = ({
  canDecide,
  filterCount,
  onDecide,
  onUndo,
  onFilter,
}: Props) => {
  const {t} = useTranslation('discover');
  const {bottom} = useSafeAreaInsets();
  return (
    <View
      className="flex-row items-center gap-1.5 pt-4"
      style={{paddingBottom: bottom + 12}}>
      <IconButton
        variant="card"
        icon={ArrowUUpLeft}
        label={t('undo')}
        disabled={!onUndo}
        onPress={() => onUndo?.()}
      />
      <Touchable
        aria-label={t('pass')}
        disabled={!canDecide}
        onPress={() => onDecide('left')}
        className={`h-14 w-14 items-center justify-center rounded-2xl border ${canDecide ? 'border-line bg-card' : 'border-well bg-well'}`}>
        <Icon as={X} size={24} tone={canDecide ? 'ink' : 'muted'} />
      </Touchable>
      <Button
        fixed
        size="large"
        icon={HandWaving}
        label={t('request')}
        disabled={!canDecide}
        onPress={() => onDecide('right')}
        className="flex-1"
      />
      <IconButton
        variant="card"
        icon={SlidersHorizontal}
        label={t('filters.open', {count: filterCount})}
        badge={filterCount}
        onPress={onFilter}
      />
    </View>
  );
};

export default DeckActions;
