import axios from 'axios';

let count = 0;

const {request} = axios;
axios.request = config => {
  if (config.method !== 'GET') {
    return request(config);
  }
  count++;
  return request(config).finally(() => count--);
};

export const countReadsUnderWay = () => count;
