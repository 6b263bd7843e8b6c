import Check from '@phosphor-icons/core/assets/bold/check-bold.svg';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Chip from '~/component/Chip';
import Text from '~/component/Text';

type Props<Trait> = {
  kind: 'slots' | 'styles';
  all: Trait[];
  shared: Trait[];
  nameOf: (trait: Trait) => string;
};

/** The table's slots or styles, ticked where the viewer shares them. */
const MatchReasons = <Trait,>({kind, all, shared, nameOf}: Props<Trait>) => {
  const {t} = useTranslation('table');
  const reasons = all.map(trait => ({
    name: nameOf(trait),
    isShared: shared.includes(trait),
  }));
  return (
    <View className="gap-1.5">
      <Text variant="label">
        {t(`match.${kind}`, {shared: shared.length, all: all.length})}
      </Text>
      <View
        accessible
        role="img"
        aria-label={reasons
          .map(({name, isShared}) =>
            isShared ? t('match.shared', {name}) : name,
          )
          .join('. ')}
        className="flex-row flex-wrap gap-1.5">
        {reasons.map(({name, isShared}) => (
          <Chip
            key={name}
            label={name}
            icon={isShared ? Check : undefined}
            tone={isShared ? 'accent' : 'muted'}
          />
        ))}
      </View>
    </View>
  );
};

export default MatchReasons;
