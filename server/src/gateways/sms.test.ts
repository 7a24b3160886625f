import { fastify } from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpSmsSender } from './sms';

test('the gateway gets the number and the text whole, and the login as HTTP Basic', async () => {
  const requests: object[] = [];
  const gateway = fastify({ forceCloseConnections: true }).get('/send', ({ query, headers }) => {
    requests.push({ query, authorization: headers.authorization });
    return 'OK';
  });
  const { host } = new URL(await gateway.listen({ host: '127.0.0.1', port: 0 }));
  onTestFinished(() => gateway.close());
  const text = 'Хлеб & соль #1 {phone} $&';

  await createHttpSmsSender({
    SMS_URL: `http://cafe%40example.com:key@${host}/send?to={phone}&text={text}`,
    SMS_SUCCESS_PATTERN: '^OK$',
  }).send('+79000000001', text);

  expect(requests).toEqual([
    { query: { to: '+79000000001', text }, authorization: `Basic ${btoa('cafe@example.com:key')}` },
  ]);
});
