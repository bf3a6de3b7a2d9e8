import { randomUUID } from 'node:crypto';

export const PASSWORD = 'a long password';

/** Calls the API and answers `{ status, body }`. */
export function client(api, headers = {}) {
  const send = (path, init = {}) =>
    (api.fetch ?? fetch)(api.url + path, { ...init, headers: { ...headers, ...init.headers } });

  async function request(path, init) {
    const response = await send(path, init);
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined };
  }

  const call = (method, path, body) =>
    request(path, {
      method,
      headers: body === undefined ? {} : { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });

  return {
    api,
    send,
    request,
    call,
    get: (path) => call('GET', path),
    post: (path, body) => call('POST', path, body),
    put: (path, body) => call('PUT', path, body),
    patch: (path, body) => call('PATCH', path, body),
    delete: (path) => call('DELETE', path),
  };
}

/** The body of an answer that a test relies on, rather than checks. */
export function accepted({ status, body }) {
  if (status >= 300) throw new Error(`The API answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export function signedInWith(api, { token, refreshToken, user }) {
  const calls = client(api, { authorization: `Bearer ${token}` });
  return { ...calls, ...user, token, refreshToken, user };
}

export const anEmail = () => `${randomUUID()}@example.com`;

export async function signUp(api, displayName = 'Team owner') {
  const form = { email: anEmail(), password: PASSWORD, displayName };
  return signedInWith(api, accepted(await client(api).post('/auth/signup', form)));
}

/** The same user on another phone. */
export async function signInAgain({ api, email }) {
  const answer = await client(api).post('/auth/login', { email, password: PASSWORD });
  return signedInWith(api, accepted(answer));
}

/** Matches an answer that refuses with this status, and names this field if one is given. */
export function refusal(status, field) {
  return { status, body: { message: expect.any(String), field } };
}

/** Calls that a proxy passes on from this network address. */
export const from = (api, address) => client(api, { 'x-forwarded-for': address });

/** The statuses of `count` calls made one after another. */
export async function statusesOf(count, call) {
  const statuses = [];
  for (let index = 0; index < count; index++) statuses.push((await call(index)).status);
  return statuses;
}
