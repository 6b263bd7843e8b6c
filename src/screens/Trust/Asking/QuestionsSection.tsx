import Question from '@phosphor-icons/core/assets/regular/question.svg';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useQuestions} from '~/api/trust/questions-api';
import Button from '~/component/Button/Button';
import Section from '~/component/Layout/Section';
import AskSheet from '~/screens/Trust/Asking/AskSheet';
import QuestionCard from '~/screens/Trust/Asking/QuestionCard';

const QUESTIONS_SHOWN = 2;

type Props = {tableId: string};

/** The latest questions of a table, and the way to ask one. */
const QuestionsSection = ({tableId}: Props) => {
  const {t} = useTranslation('trust');
  const {navigate} = useNavigation();
  const {data, error} = useQuestions(tableId);
  const [asking, setAsking] = useState(false);
  const canAsk = data?.actions.includes('ask');
  const count = data?.items.length ?? 0;
  if (!error && !canAsk && count === 0) {
    return null;
  }
  return (
    <Section
      title={t('screens.Questions')}
      detail={canAsk && count === 0 ? t('questions.invite') : undefined}>
      {data?.items.slice(0, QUESTIONS_SHOWN).map(question => (
        <QuestionCard key={question.id} question={question} gm={data.gm} />
      ))}
      {(!data || count > QUESTIONS_SHOWN) && (
        <Button
          variant="quiet"
          label={t('questions.seeAll')}
          onPress={() => navigate('Questions', {tableId})}
        />
      )}
      {canAsk && (
        <Button
          variant="tonal"
          icon={Question}
          label={t('ask.action')}
          onPress={() => setAsking(true)}
        />
      )}
      <AskSheet
        tableId={tableId}
        open={asking}
        onClose={() => setAsking(false)}
      />
    </Section>
  );
};

export default QuestionsSection;
