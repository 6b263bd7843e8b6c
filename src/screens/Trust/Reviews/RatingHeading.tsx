import Star from '@phosphor-icons/core/assets/fill/star-fill.svg';
import type {PersonProfile} from '@vairolar/core/api/trust/people';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Icon from '~/component/Icons/Icon';
import Section from '~/component/Layout/Section';
import Text from '~/component/Text';
import {formatAverage} from '~/screens/Trust/Reviews/format-average';

type Props = {rating: PersonProfile['rating']};

const RatingHeading = ({rating}: Props) => {
  const {t} = useTranslation('trust');
  const average = rating && formatAverage(rating.average);
  return (
    <Section
      title={t('reviews.count', {count: rating?.count ?? 0})}
      detail={t('reviews.how')}
      action={
        average ? (
          <View
            accessible
            role="img"
            aria-label={t('reviews.average', {average})}
            className="flex-row items-center gap-1">
            <Icon as={Star} size={24} tone="accent" />
            <Text variant="title">{average}</Text>
          </View>
        ) : null
      }
    />
  );
};

export default RatingHeading;
