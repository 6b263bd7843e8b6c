import FullStar from '@phosphor-icons/core/assets/fill/star-fill.svg';
import Star from '@phosphor-icons/core/assets/regular/star.svg';
import {STARS} from '@vairolar/core/api/trust/reviews';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Touchable from '~/component/Button/Touchable';
import Icon from '~/component/Icons/Icon';
import Field, {type FieldProps} from '~/component/Inputs/Field';
import Text from '~/component/Text';
import {haptic} from '~/utils/haptics';

type Props = FieldProps & {value: number; onChange: (stars: number) => void};

const StarsField = ({value, onChange, ...field}: Props) => {
  const {t} = useTranslation('trust');
  const chosen = STARS.find(star => star === value);
  return (
    <Field {...field}>
      <View className="items-center gap-1 rounded-xl bg-card p-3">
        <View role="radiogroup" aria-label={field.label} className="flex-row">
          {STARS.map(star => (
            <Touchable
              key={star}
              role="radio"
              aria-checked={star === value}
              aria-label={t('reviews.stars', {count: star})}
              className="p-1.5"
              onPress={() => {
                haptic('select');
                onChange(star);
              }}>
              <Icon
                as={star <= value ? FullStar : Star}
                tone={star <= value ? 'accent' : 'edge'}
                size={40}
              />
            </Touchable>
          ))}
        </View>
        <Text variant="label" tone={chosen ? 'accent' : 'muted'}>
          {chosen ? t(`rate.words.${chosen}`) : t('rate.tap')}
        </Text>
      </View>
    </Field>
  );
};

export default StarsField;
