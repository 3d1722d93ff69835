import { randomUUID } from 'node:crypto';

import { JPEG, ownerWithShop } from '../support/ops';
import { describeBoth, refusal } from './both';

describeBoth((api) => {
  const isDeleted = async (id) => (await api.call('GET', `/deleted-accounts/${id}`)).body.deleted;

  test('deletion ends every session, and the number starts afresh', async () => {
    const owner = await ownerWithShop(api);
    const secondPhone = await api.signIn(owner.phone);
    const { url } = (await owner.call('POST', '/media', { body: JPEG })).body;

    expect((await owner.call('DELETE', '/account')).status).toBe(204);
    for (const session of [owner, secondPhone]) {
      expect(await session.pull()).toMatchObject(refusal(401));
      expect(await api.refresh(session.refreshToken)).toMatchObject(refusal(401));
    }

    const again = await api.signIn(owner.phone);
    expect(again.invoiceMark).toBe('');
    expect(Object.keys((await again.pull()).body.changes)).toEqual(['User']);
    expect(await again.call('GET', url)).toMatchObject(refusal(404));
  });

  test('deletion spares another account with the same ids and photo', async () => {
    const [owner, stranger] = [await api.signIn(), await ownerWithShop(api)];
    await owner.push(stranger.ops);
    await owner.call('POST', '/media', { body: JPEG });
    const { url } = (await stranger.call('POST', '/media', { body: JPEG })).body;

    await owner.call('DELETE', '/account');
    expect(await stranger.rows('Contact')).toHaveLength(1);
    expect((await stranger.call('GET', url)).status).toBe(200);
    expect((await api.refresh(stranger.refreshToken)).status).toBe(200);
  });

  test('a phone can tell a deleted account from a live or unknown one', async () => {
    const owner = await api.signIn();
    for (const id of [owner.user.id, randomUUID(), 'x%00']) expect(await isDeleted(id)).toBe(false);
    await owner.call('DELETE', '/account');
    expect(await isDeleted(owner.user.id)).toBe(true);
  });
});
