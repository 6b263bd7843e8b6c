import axios from 'axios';

/** Answers the reply's body. A refusal throws, with its status and body. */
export const apiClient = (baseURL: string, token?: string) => {
  const call =
    (method: string) =>
    async (url: string, input: object = {}) => {
      const {status, data} = await axios({
        baseURL,
        url,
        method,
        [method === 'GET' ? 'params' : 'data']: input,
        headers: token ? {Authorization: `Bearer ${token}`} : {},
        proxy: false,
        validateStatus: null,
      });
      if (status >= 400) {
        throw new Error(`${method} ${url}: ${status} ${JSON.stringify(data)}`);
      }
      return data;
    };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    delete: call('DELETE'),
  };
};
