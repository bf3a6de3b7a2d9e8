import { createTransport } from '../transport';

// A proxy may change a header's letter case.
const FROM_API = { 'Kerbline-Api': '1' };
const GET_TEAMS = { method: 'GET', path: '/teams' };
const UPLOAD = { path: '/files', filePath: 'raw', onProgress: () => {} };

const transportWith = (services, closed) =>
  createTransport({ apiUrl: 'http://api.invalid', ...services }, closed);
const answering = (status, body, headers = FROM_API) =>
  transportWith({ fetch: async () => new Response(body, { status, headers }) });
const untilAborted = (signal) =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Cut'))));
const silentFetch = (_url, { signal }) => untilAborted(signal);
const after = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

describe('answers', () => {
  it('gives a refusal the server’s message and field', async () => {
    const transport = answering(409, '{"message":"That address is taken.","field":"email"}');

    await expect(transport.call(GET_TEAMS)).rejects.toMatchObject({
      kind: 'refused',
      message: 'That address is taken.',
      field: 'email',
    });
  });

  it.each([429, 500, 503])('takes %i as worth another try', async (status) => {
    const call = answering(status, '{"message":"Not now."}').call(GET_TEAMS);

    await expect(call).rejects.toMatchObject({ kind: 'server' });
  });

  it('takes an answer without the API’s header as offline', async () => {
    const call = answering(200, '<html>Accept the terms</html>', {}).call(GET_TEAMS);

    await expect(call).rejects.toMatchObject({ kind: 'offline' });
  });

  it('takes an answer that broke off as offline', async () => {
    const call = answering(200, '[{"id":').call(GET_TEAMS);

    await expect(call).rejects.toMatchObject({ kind: 'offline' });
  });

  it('does not take a hotspot’s page for a downloaded file', async () => {
    const transport = answering(200, '<html></html>', {});

    await expect(transport.download('/files/1', 'token')).rejects.toMatchObject({
      kind: 'offline',
    });
  });

  it('does not take the first part of a file for all of it', async () => {
    const transport = answering(200, 'half', { ...FROM_API, 'Content-Length': '8' });

    await expect(transport.download('/files/1', 'token')).rejects.toMatchObject({
      kind: 'offline',
    });
  });

  it('cuts a call when the sign-in closes', async () => {
    const lifetime = new AbortController();
    const call = transportWith({ fetch: silentFetch }, lifetime.signal).call(GET_TEAMS);

    lifetime.abort();

    await expect(call).rejects.toMatchObject({ kind: 'signedOut' });
  });
});

describe('slow connections', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('times a call out after 15 s', async () => {
    const onFailure = jest.fn();
    transportWith({ fetch: silentFetch }).call(GET_TEAMS).catch(onFailure);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onFailure).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
  });

  it('times out a reply whose body never ends, even if fetch ignores the abort', async () => {
    const fetch = async () => ({ status: 200, text: () => new Promise(() => {}) });
    const call = transportWith({ fetch }).call(GET_TEAMS);
    const failure = call.catch((error) => error);

    await jest.advanceTimersByTimeAsync(15_000);

    expect(await failure).toMatchObject({ kind: 'timeout' });
  });

  it('lets an upload take minutes while it keeps moving', async () => {
    async function upload(_path, { onProgress, signal }) {
      for (let sent = 1; sent <= 8; sent++) {
        await Promise.race([after(20_000), untilAborted(signal)]);
        onProgress(sent, 8);
      }
      return { status: 200, headers: FROM_API, body: '{}' };
    }
    const uploading = transportWith({ files: { upload } }).upload(UPLOAD, 'token');

    await jest.advanceTimersByTimeAsync(160_000);

    await expect(uploading).resolves.toBeUndefined();
  });

  it('cuts an upload that has stalled', async () => {
    const transport = transportWith({ files: { upload: silentFetch } });
    const failure = transport.upload(UPLOAD, 'token').catch((error) => error);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await failure).toMatchObject({ kind: 'timeout' });
  });

  it('lets a download take longer than 15 s while it keeps moving', async () => {
    async function fetch(_url, { signal }) {
      const bytes = [1, 2, 3];
      async function pull(stream) {
        await Promise.race([after(10_000), untilAborted(signal)]);
        return bytes.length > 0 ? stream.enqueue(Uint8Array.of(bytes.shift())) : stream.close();
      }
      return new Response(new ReadableStream({ pull }), { headers: FROM_API });
    }
    const downloading = transportWith({ fetch }).download('/files/1', 'token');

    await jest.advanceTimersByTimeAsync(40_000);

    expect(await downloading).toEqual(Uint8Array.of(1, 2, 3));
  });
});
