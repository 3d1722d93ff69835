import { createHash } from 'node:crypto';

import { JPEG } from '../support/ops';
import { describeBoth, refusal } from './both';

describeBoth((api) => {
  let owner;
  beforeAll(async () => {
    owner = await api.signIn();
  });
  const upload = (body) =>
    owner.call('POST', '/media', { body, headers: { 'Content-Type': 'image/jpeg' } });

  test.each([
    ['image/jpeg', JPEG],
    ['image/png', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
    ['image/webp', Buffer.from('RIFF\n\0\0\0WEBPVP8 ')],
  ])('an %s is known by its bytes and named by their hash', async (type, bytes) => {
    const url = `/media/${createHash('sha256').update(bytes).digest('hex')}`;
    for (const reply of await Promise.all([upload(bytes), upload(bytes)])) {
      expect(reply).toMatchObject({ status: 201, body: { url } });
    }
    const { body, headers } = await owner.call('GET', url);
    expect([body, headers.get('Content-Type')]).toEqual([bytes, type]);
    expect((await owner.call('HEAD', url)).status).toBe(200);
  });

  test("another account's photo is as absent as one that never was", async () => {
    const { url } = (await upload(JPEG)).body;
    const stranger = await api.signIn();
    for (const path of [url, `/media/${'0'.repeat(64)}`, '/media/..%2Fhealth', '/media/%00']) {
      expect(await stranger.call('GET', path)).toMatchObject(refusal(404));
    }
    expect((await stranger.call('HEAD', url)).status).toBe(404);
  });

  test.each(['', '<svg/>', 'GIF89a', 'RIFF0000WAVE'])('%p is not a photo', async (body) => {
    expect(await upload(body)).toMatchObject(refusal(415));
  });

  test('a photo is at most 2 MB', async () => {
    expect((await upload(Buffer.concat([JPEG], 2 ** 21))).status).toBe(201);
    expect(await upload(Buffer.concat([JPEG], 2 ** 21 + 1))).toMatchObject(refusal(413));
  });
});
