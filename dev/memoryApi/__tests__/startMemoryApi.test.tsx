import { signUp } from '../../../test/server/client';
import { createTeam } from '../../../test/server/team';
import { startMemoryApi } from '../startMemoryApi';

let api;
beforeAll(async () => {
  api = await startMemoryApi();
});
afterAll(() => api.close());

it('serves accounts, teams and files from inside a phone’s test environment', async () => {
  const owner = await createTeam(await signUp(api));

  const storageKey = await owner.store('lap data');

  expect(await (await owner.download(storageKey)).text()).toBe('lap data');
});
