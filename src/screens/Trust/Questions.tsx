import Question from '@phosphor-icons/core/assets/regular/question.svg';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useQuestions} from '~/api/trust/questions-api';
import FloatingAction from '~/component/Button/FloatingAction';
import Chip from '~/component/Chip';
import ListPage from '~/component/Layout/ListPage';
import EmptyState from '~/component/States/EmptyState';
import Text from '~/component/Text';
import AskSheet from '~/screens/Trust/Asking/AskSheet';
import QuestionCard from '~/screens/Trust/Asking/QuestionCard';
import type {ScreenProps} from '~/types/routes';

const Questions = ({route}: ScreenProps<'Questions'>) => {
  const {t} = useTranslation('trust');
  const {tableId} = route.params;
  const [asking, setAsking] = useState(false);
  const [filtered, setFiltered] = useState(false);
  const questions = useQuestions(tableId, filtered ? 'unanswered' : undefined);
  const {data} = questions;
  const reader = data?.actions.includes('answer') ? 'gm' : 'player';

  return (
    <>
      <ListPage
        query={questions}
        items={data?.items}
        keyOf={question => question.id}
        header={
          data && (
            <>
              <Text role="heading" variant="label" tone="muted">
                {data.title}
              </Text>
              {(filtered || data.unanswered > 0) && (
                <Chip
                  label={t('questions.onlyUnanswered', {
                    total: data.unanswered,
                  })}
                  selected={filtered}
                  onPress={() => setFiltered(!filtered)}
                />
              )}
            </>
          )
        }
        renderItem={question =>
          data && (
            <QuestionCard key={question.id} question={question} gm={data.gm} />
          )
        }
        empty={
          <EmptyState
            icon={Question}
            title={t(`questions.empty.${reader}.title`)}
            text={t(`questions.empty.${reader}.text`)}
          />
        }
        action={
          data?.actions.includes('ask') && (
            <FloatingAction
              icon={Question}
              label={t('ask.action')}
              onPress={() => setAsking(true)}
            />
          )
        }
      />
      <AskSheet
        tableId={tableId}
        open={asking}
        onClose={() => setAsking(false)}
      />
    </>
  );
};

export default Questions;
