import { startMswApi } from '../support/msw-api';
import { startTestServer } from '../support/server';

/** Runs a suite against the real server, and then against its stand-in. */
export function describeBoth(suite) {
  describe.each([
    ['the server', startTestServer],
    ['the msw stand-in', startMswApi],
  ])('%s', (_name, start) => {
    const api = {};
    beforeAll(async () => Object.assign(api, await start()));
    afterAll(() => api.close());
    suite(api);
  });
}

export function refusal(status) {
  return { status, body: { error: { code: expect.any(String), message: expect.any(String) } } };
}
