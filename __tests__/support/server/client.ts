/**
 * Calls the server as one user. `get`, `post`, `put` and `delete` answer the
 * body, and reject with `{status, code, message, fields}` on a refusal.
 */
export const clientOf = (app, token?, language = 'en') => {
  const request = (method, url, payload?, headers = {}) =>
    app.inject({
      method,
      url,
      payload,
      headers: {
        'accept-language': language,
        ...(token && {authorization: `Bearer ${token}`}),
        ...headers,
      },
    });

  const call = method => async (url, payload?) => {
    const {statusCode: status, body} = await request(method, url, payload);
    const answer = body ? JSON.parse(body) : undefined;
    if (status >= 400) {
      throw Object.assign(new Error(`${method} ${url}: ${body}`), answer, {
        status,
      });
    }
    return answer;
  };

  return {
    token,
    request,
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    delete: call('DELETE'),
  };
};
