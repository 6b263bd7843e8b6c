import * as questions from '@vairolar/core/api/trust/questions';
import {call} from '~/api/call';
import {usePagedQuery} from '~/api/use-paged-query';
import {useSendOnce} from '~/api/use-send-once';

export const useQuestions = (id: string, only?: 'unanswered') =>
  usePagedQuery(
    questions.listQuestions,
    {params: {id}, query: {only}},
    {cache: 'secret'},
  );

export const useAsking = (id: string) => {
  const send = useSendOnce((body: questions.NewQuestion) =>
    call(questions.askQuestion, {params: {id}, body}),
  );
  return (body: string) => send({body});
};

export const answerQuestion = (id: string, body: questions.Answer) =>
  call(questions.answerQuestion, {params: {id}, body});
