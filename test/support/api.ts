import { randomInt } from 'node:crypto';

export function randomPhone() {
  return `+88017${String(randomInt(1e8)).padStart(8, '0')}`;
}

export function otherCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** A bare HTTP client of the API at `url`, which shares no code with the app's. */
export function apiAt(url, lastCode) {
  /** Sends a string or bytes as they are, and any other `body` as JSON. */
  async function call(method, path, { token, body, headers } = {}) {
    const isRaw = typeof body === 'string' || ArrayBuffer.isView(body);
    const response = await fetch(url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: isRaw ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = method !== 'HEAD' && response.headers.get('Content-Type')?.includes('json');
    const { status } = response;
    return { status, headers: response.headers, body: isJson ? JSON.parse(`${bytes}`) : bytes };
  }

  const requestCode = (phone, headers) =>
    call('POST', '/auth/otp/request', { body: { phone }, headers });
  const verify = (phone, code, deviceId) =>
    call('POST', '/auth/otp/verify', { body: { phone, code, deviceId } });
  const refresh = (refreshToken) => call('POST', '/auth/refresh', { body: { refreshToken } });

  /** Returns the sign-in reply, with calls that carry its token. */
  async function signIn(phone = randomPhone(), deviceId) {
    await requestCode(phone);
    const { status, body: session } = await verify(phone, await lastCode(phone), deviceId);
    if (status !== 200) throw new Error(`Sign-in was answered with ${status}`);
    const asOwner = (method, path, options) =>
      call(method, path, { token: session.accessToken, ...options });
    return {
      ...session,
      phone,
      call: asOwner,
      push: (ops) => asOwner('POST', '/sync/push', { body: { ops } }),
      pull: (since = 0, limit = 5000) => asOwner('GET', `/sync/pull?since=${since}&limit=${limit}`),
    };
  }

  return { url, call, lastCode, requestCode, verify, refresh, signIn };
}
