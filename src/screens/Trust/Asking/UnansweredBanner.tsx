import Question from '@phosphor-icons/core/assets/regular/question.svg';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Banner from '~/component/States/Banner';

type Props = {tableId: string; count: number};

const UnansweredBanner = ({tableId, count}: Props) => {
  const {t} = useTranslation('trust');
  const {navigate} = useNavigation();
  return (
    count > 0 && (
      <Banner
        icon={Question}
        text={t('questions.unanswered', {count})}
        action={{
          label: t('answer.action'),
          onPress: () => navigate('Questions', {tableId}),
        }}
      />
    )
  );
};

export default UnansweredBanner;
