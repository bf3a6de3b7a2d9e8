import { aKart } from '../../../../test/builders';
import { openPaddock } from '../../../../test/paddock/openPaddock';
import { HEAT, importer } from './importing';

const PHONE_FULL = 'The phone couldn’t save this. Free up some space and try again.';
// The recording, and the samples of its out-lap, two full laps and in-lap.
const WHOLE_IMPORT = { session: 1, lap: 4, run: 1, layout: 1, setup: 2, files: 5, waiting: 0 };

/** Lets the phone make this many changes to what it stores, and fails the rest until `mend`. */
function breakAfter({ services }, changeCount) {
  const fault = { left: changeCount, hasStruck: false, mend: () => (fault.left = Infinity) };
  const guard = (place, names) => {
    for (const name of names) {
      const change = place[name];
      place[name] = async (...args) => {
        if (fault.left-- > 0) return change(...args);
        fault.hasStruck = true;
        throw new Error('The phone has stopped storing');
      };
    }
  };
  guard(services.storage, ['multiSet', 'multiRemove']);
  guard(services.files, ['write', 'append', 'remove']);
  return fault;
}

function tally({ records, phone, status }) {
  const kinds = ['session', 'lap', 'run', 'layout', 'setup'];
  return {
    ...Object.fromEntries(kinds.map((kind) => [kind, records.list(kind).length])),
    files: phone.stored.files.size,
    waiting: status.waitingCount,
  };
}

/** Interrupts an import after its first stored change, then after its second, and so on to its end. */
async function interruptAtEachStep(recover) {
  const tallies = [];
  for (let changeCount = 1; ; changeCount++) {
    const paddock = await openPaddock();
    const { owner } = paddock;
    const queue = importer(paddock);
    const logger = await queue.addLogger([HEAT]);
    const kartWithoutSetup = await owner.save('vehicle', aKart());
    await owner.sync();

    const fault = breakAfter(owner.phone, changeCount);
    await queue.importAllFrom(logger, { vehicleId: kartWithoutSetup.id });
    if (!fault.hasStruck) await queue.sync().catch(queue.idle);
    if (!fault.hasStruck) return tallies;

    fault.mend();
    await recover(owner, queue);
    await queue.sync();
    tallies.push(tally(owner));
  }
}

it('loses and doubles nothing, whichever step the app is killed at', async () => {
  const tallies = await interruptAtEachStep((owner, queue) => owner.restart().then(queue.idle));

  expect(tallies.length).toBeGreaterThan(20);
  expect(tallies).toEqual(tallies.map(() => WHOLE_IMPORT));
});

it('finishes on a retry, whichever step the phone fills up at', async () => {
  const tallies = await interruptAtEachStep((_, queue) => queue.retry());

  expect(tallies.length).toBeGreaterThan(20);
  expect(tallies).toEqual(tallies.map(() => WHOLE_IMPORT));
});

describe('on one phone', () => {
  let owner, queue;
  beforeEach(async () => {
    const paddock = await openPaddock();
    owner = paddock.owner;
    queue = importer(paddock);
  });

  it('says that the phone is full, although it can’t even store that', async () => {
    const logger = await queue.addLogger([HEAT]);
    owner.data.imports.state.subscribe(() => (owner.phone.isFull = true));

    await queue.importAllFrom(logger);

    expect(queue.job.failure.message).toBe(PHONE_FULL);
  });

  it('refuses a picked file that there is no room for', async () => {
    owner.phone.isFull = true;

    await expect(queue.pick(HEAT)).rejects.toThrow(PHONE_FULL);
  });

  it('stops reading a file by itself once it has ended the app three times', async () => {
    const { files } = owner.phone.services;
    const dieWhileReading = () =>
      new Promise((resolve) => (files.read = () => new Promise(() => resolve())));
    await Promise.all([dieWhileReading(), owner.data.imports.addFile(HEAT)]);
    await Promise.all([dieWhileReading(), owner.restart()]);
    await Promise.all([dieWhileReading(), owner.restart()]);

    await owner.restart();
    await queue.idle();

    expect(queue.job.failure.message).toMatch(/keeps being closed/);
  });
});
