import * as alerts from '@vairolar/core/api/finding/alerts';
import {call} from '~/api/call';
import {useQuery} from '~/api/use-query';

// An alert's position is often near the user's home.
export const useAlerts = () =>
  useQuery(alerts.listAlerts, {}, {cache: 'secret'});

export const saveAlert = (body: alerts.AlertForm) =>
  call(alerts.saveAlert, {body});

export const removeAlert = (id: string) =>
  call(alerts.removeAlert, {params: {id}});
