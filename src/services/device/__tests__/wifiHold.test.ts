import { wifiHold } from '../wifiHold';

function androidPhone({ isOnWifi = true } = {}) {
  const phone = { isBound: false, requestCount: 0 };
  const joined = new Promise((resolve) => (phone.joinWifi = resolve));
  if (isOnWifi) phone.joinWifi();
  phone.holdDuring = wifiHold(async (isBound) => {
    if (isBound) {
      phone.requestCount += 1;
      await joined;
    }
    phone.isBound = isBound;
  });
  return phone;
}

async function failedHold(phone) {
  const outcome = phone.holdDuring(async () => 'worked').catch((error) => error);
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('is bound during the work and not after it', async () => {
  const phone = androidPhone();

  expect(await phone.holdDuring(async () => phone.isBound)).toBe(true);
  expect(phone.isBound).toBe(false);
});

it('lets go when the work fails', async () => {
  const phone = androidPhone();

  await expect(phone.holdDuring(() => Promise.reject(new Error('Full')))).rejects.toThrow('Full');
  expect(phone.isBound).toBe(false);
});

it('stays bound when a hold inside another ends', async () => {
  const phone = androidPhone();

  const wasBound = await phone.holdDuring(async () => {
    await phone.holdDuring(async () => {});
    return phone.isBound;
  });

  expect(wasBound).toBe(true);
});

it('finds the logger unreachable when the phone is on no Wi-Fi', async () => {
  expect(await failedHold(androidPhone({ isOnWifi: false }))).toMatchObject({ kind: 'logger' });
});

it('undoes a binding that comes after the hold gave up', async () => {
  const phone = androidPhone({ isOnWifi: false });
  await failedHold(phone);

  phone.joinWifi();
  await jest.runAllTimersAsync();

  expect(phone.isBound).toBe(false);
});

it('doesn’t pile up requests while one is waiting', async () => {
  const phone = androidPhone({ isOnWifi: false });

  await failedHold(phone);
  await failedHold(phone);

  expect(phone.requestCount).toBe(1);
});
