import { AxiosError } from 'axios';

import { client } from '@/api/generated/client.gen';

/**
 * Answers requests from `handlers`, keyed like "GET /pets". A handler takes `{body, query}` and
 * returns `[status, data]`. Returns the list of requests made.
 */
export function mockApi(handlers) {
  const requests = [];
  const adapter = async (config) => {
    const url = new URL(config.url, 'http://127.0.0.1');
    const key = `${config.method.toUpperCase()} ${url.pathname}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { key, body, query: Object.fromEntries(url.searchParams) };
    requests.push(request);
    if (!handlers[key]) throw new AxiosError(`No handler for ${key}.`, 'ERR_NETWORK', config);
    const [status, data] = await handlers[key](request);
    const response = { status, data, config, headers: {}, statusText: '' };
    if (status >= 400) throw new AxiosError(`Status ${status}.`, undefined, config, null, response);
    return response;
  };
  client.setConfig({ adapter });
  return requests;
}
