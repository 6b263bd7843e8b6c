import axios from 'axios';

let count = 0;

const {request} = axios;
axios.request = config => {
  count++;
  return request(config).finally(() => count--);
};

export const countCallsUnderWay = () => count;
