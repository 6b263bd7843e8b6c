import type {Review} from '@vairolar/core/api/trust/reviews';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from '~/component/Layout/Card';
import Text from '~/component/Text';
import PersonLink from '~/screens/Trust/Person/PersonLink';
import Stars from '~/screens/Trust/Reviews/Stars';
import SafetyMenu from '~/screens/Trust/Safety/SafetyMenu';
import {useNow} from '~/store/clock';
import {formatRelative} from '~/utils/dates';

type Props = {review: Review};

const ReviewCard = ({review: {id, author, stars, body, createdAt}}: Props) => {
  useTranslation();
  const now = useNow();
  return (
    <Card>
      <View className="flex-row items-start">
        <PersonLink person={author}>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Stars count={stars} />
            <Text variant="caption" tone="muted">
              {formatRelative(createdAt, now)}
            </Text>
          </View>
        </PersonLink>
        <SafetyMenu person={author} subject="review" subjectId={id} />
      </View>
      {body ? <Text>{body}</Text> : null}
    </Card>
  );
};

export default ReviewCard;
