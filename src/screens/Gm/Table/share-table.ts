import type {TableCard} from '@vairolar/core/api/tables';
import {runtime} from '~/store/runtime';

export const shareTable = ({id, title}: TableCard) => {
  const {device, apiUrl} = runtime();
  return device.shareLink({title, url: `${apiUrl}/t/${id}`});
};
