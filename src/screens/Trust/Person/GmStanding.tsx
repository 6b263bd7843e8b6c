import Star from '@phosphor-icons/core/assets/fill/star-fill.svg';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePerson} from '~/api/trust/people-api';
import Fact from '~/component/Rows/Fact';
import RecordFact from '~/screens/Trust/Person/RecordFact';
import {formatAverage} from '~/screens/Trust/Reviews/format-average';

type Props = {gmId: string};

/** A GM's rating and record in two lines, once they have loaded. */
const GmStanding = ({gmId}: Props) => {
  const {t} = useTranslation('trust');
  const {data} = usePerson(gmId);
  if (!data) {
    return null;
  }
  const {rating, gmRecord} = data;
  return (
    <View className="gap-1">
      {rating && (
        <Fact
          icon={Star}
          tone="accent"
          text={`${formatAverage(rating.average)} · ${t('reviews.count', {count: rating.count})}`}
        />
      )}
      <RecordFact as="gm" record={gmRecord} />
    </View>
  );
};

export default GmStanding;
