import FullStar from '@phosphor-icons/core/assets/fill/star-fill.svg';
import Star from '@phosphor-icons/core/assets/regular/star.svg';
import {STARS} from '@vairolar/core/api/trust/reviews';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Icon from '~/component/Icons/Icon';

type Props = {count: number; size?: number};

const Stars = ({count, size = 16}: Props) => {
  const {t} = useTranslation('trust');
  return (
    <View
      accessible
      role="img"
      aria-label={t('reviews.stars', {count})}
      className="flex-row gap-0.5">
      {STARS.map(star => (
        <Icon
          key={star}
          as={star <= count ? FullStar : Star}
          tone={star <= count ? 'accent' : 'edge'}
          size={size}
        />
      ))}
    </View>
  );
};

export default Stars;
