import { createApp } from '../createApp';

it.each([
  ['the proxy', '127.0.0.1', '192.0.2.1'],
  ['anyone else', '203.0.113.7', '203.0.113.7'],
])(
  'finds the caller’s address when %s sends X-Forwarded-For',
  async (_who, remoteAddress, address) => {
    const app = createApp({ trustedProxies: 'loopback' }).get('/', async ({ ip }) => ip);

    const { body } = await app.inject({
      url: '/',
      remoteAddress,
      headers: { 'x-forwarded-for': '192.0.2.1' },
    });

    expect(body).toBe(address);
  },
);
