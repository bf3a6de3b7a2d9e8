import { Failure } from '../../../lib/errors';
import { createApiClient } from '../client';

const unauthorized = () => Promise.reject(new Failure('refused', 'Sign in.', { status: 401 }));

function clientWithExpiredToken(renew) {
  const transport = { call: async (_call, token) => (token === 'new' ? 'answer' : unauthorized()) };
  const signIn = { credentials: { token: 'old' }, renew: jest.fn(renew), onEnded: jest.fn() };
  return { api: createApiClient(transport, signIn), ...signIn };
}

it('renews an expired token once for all the calls that wait', async () => {
  const { api, renew } = clientWithExpiredToken(async () => ({ token: 'new' }));

  const answers = await Promise.all([api.call({}), api.call({}), api.call({})]);

  expect(answers).toEqual(['answer', 'answer', 'answer']);
  expect(renew).toHaveBeenCalledTimes(1);
});

it('ends the sign-in when the server refuses to renew it', async () => {
  const { api, onEnded } = clientWithExpiredToken(unauthorized);

  await expect(api.call({})).rejects.toMatchObject({ kind: 'signedOut' });
  expect(onEnded).toHaveBeenCalled();
});

it('keeps the sign-in when the renewal is lost, and renews at the next call', async () => {
  const { api, renew, onEnded } = clientWithExpiredToken(async () => ({ token: 'new' }));
  renew.mockRejectedValueOnce(new Failure('offline'));

  await expect(api.call({})).rejects.toMatchObject({ kind: 'offline' });

  expect(await api.call({})).toBe('answer');
  expect(onEnded).not.toHaveBeenCalled();
});
