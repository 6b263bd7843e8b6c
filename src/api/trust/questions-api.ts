import * as questions from '@vairolar/core/api/trust/questions';
import {useRef} from 'react';
import {call} from '~/api/call';
import {usePagedQuery} from '~/api/use-paged-query';
import {runtime} from '~/store/runtime';

export const useQuestions = (id: string, only?: 'unanswered') =>
  usePagedQuery(
    questions.listQuestions,
    {params: {id}, query: {only}},
    {cache: 'secret'},
  );

/** A question whose reply was lost keeps its id, so sending it again asks only once. */
export const useAsking = (tableId: string) => {
  const unsent = useRef<questions.NewQuestion>(null);
  return async (body: string) => {
    if (unsent.current?.body !== body) {
      unsent.current = {id: runtime().device.randomId(), body};
    }
    await call(questions.askQuestion, {
      params: {id: tableId},
      body: unsent.current,
    });
    unsent.current = null;
  };
};

export const answerQuestion = (id: string, body: questions.Answer) =>
  call(questions.answerQuestion, {params: {id}, body});
