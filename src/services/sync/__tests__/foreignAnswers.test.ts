import { aDriver } from '../../../../test/builders';
import { importHeat } from '../../../../test/paddock/heats';
import { openPaddock } from '../../../../test/paddock/openPaddock';

let paddock, owner;
beforeEach(async () => {
  paddock = await openPaddock();
  ({ owner } = paddock);
});

describe.each([
  ['a hotspot’s page', 200, '<html>Accept the terms</html>'],
  ['a hotspot’s empty answer', 204, null],
  ['a filter’s empty list', 200, '[]'],
  ['a gateway’s 401', 401, '{"message":"Unauthorized"}'],
  ['a gateway’s 403', 403, '{"message":"Forbidden"}'],
  ['a proxy’s 404', 404, '<html>Not Found</html>'],
  ['a proxy’s 413', 413, '<html>Request Entity Too Large</html>'],
])('%s', (_name, status, body) => {
  async function syncWithThisAnswerTo(pattern) {
    owner.intercept(pattern, () => new Response(body, { status }));
    await owner.sync().catch(() => {});
  }

  it('leaves the user signed in and in their team', async () => {
    await syncWithThisAnswerTo(/./);

    expect(owner.workspace?.teams.state.getState().currentId).toBe(paddock.team.id);
  });

  it('rolls back no edit', async () => {
    const driver = await owner.save('driver', aDriver());

    await syncWithThisAnswerTo(/edits/);

    expect(owner.records.isPending('driver', driver.id)).toBe(true);
  });

  it('leaves an upload to be sent again', async () => {
    const { session } = await importHeat(owner, paddock.aHeat());

    await syncWithThisAnswerTo(/files/);

    expect(owner.data.uploads.progress.getState()[session.id]).toBe(0);
  });
});
