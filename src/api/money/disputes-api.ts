import * as disputes from '@vairolar/core/api/money/disputes';
import {call} from '~/api/call';
import {useQuery} from '~/api/use-query';

export const useDispute = (paymentId: string) =>
  useQuery(disputes.getDispute, {params: {id: paymentId}}, {cache: 'secret'});

export const openDispute = (body: disputes.NewDispute) =>
  call(disputes.openDispute, {body});

export const answerDispute = (paymentId: string, answer: string) =>
  call(disputes.answerDispute, {params: {id: paymentId}, body: {answer}});
