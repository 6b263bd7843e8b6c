import Star from '@phosphor-icons/core/assets/fill/star-fill.svg';
import type {PersonProfile} from '@vairolar/core/api/trust/people';
import {useTranslation} from 'react-i18next';
import Fact from '~/component/Rows/Fact';

type Props = Pick<PersonProfile, 'rating'>;

const RatingFact = ({rating}: Props) => {
  const {t, i18n} = useTranslation('trust');
  if (!rating) {
    return null;
  }
  const average = rating.average.toLocaleString(i18n.language, {
    minimumFractionDigits: 1,
  });
  return (
    <Fact
      icon={Star}
      tone="accent"
      text={`${average} · ${t('reviews.count', {count: rating.count})}`}
    />
  );
};

export default RatingFact;
