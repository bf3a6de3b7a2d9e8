import { signUp } from '../../../test/server/client';
import { createTeam } from '../../../test/server/team';
import { createInjectedApi } from '../injectedApi';

it('carries a file up and down with no socket', async () => {
  const owner = await createTeam(await signUp(await createInjectedApi()));

  const storageKey = await owner.store('lap data');

  expect(await (await owner.download(storageKey)).text()).toBe('lap data');
});

it('carries a request and an answer that have no body', async () => {
  const user = await signUp(await createInjectedApi());

  expect(await user.delete('/account')).toEqual({ status: 204 });
});
