import { readRefusedActions } from '@/sync/refusals';
import { discardAction } from '@/sync/resolve';

import { JPEG } from '../support/ops';
import { lines, never } from '../support/phone';
import { openAccount, requestsTo, signedInPhone, time } from './setup';

const jpeg = (mark) => Buffer.concat([JPEG, Buffer.from([mark])]);

async function accountWithCamera() {
  const account = await openAccount();
  async function creditWithPhoto(bytes, fields?) {
    const photoUrl = await account.phone.session.photos.keep(bytes);
    await account.credit(account.phone, 1, { photoUrl, ...fields });
    return photoUrl;
  }
  return { ...account, creditWithPhoto };
}

test('a photo uploads after its row, and comes back after a reinstall', async () => {
  const { phone, number, creditWithPhoto } = await accountWithCamera();
  const url = await creditWithPhoto(JPEG);
  await time.pass(0);
  expect(phone.status.unsentPhotos).toBe(1);
  await time.pass(1000);
  expect(phone.requests.map(({ path }) => path.split('?')[0])).toEqual([
    '/sync/push',
    '/sync/pull',
    '/media',
  ]);
  expect(phone.status.unsentPhotos).toBe(0);

  const fresh = await signedInPhone(number);
  const [uri] = await Promise.all([1, 2].map(() => fresh.session.photos.uriOf(url)));

  expect(Buffer.from(await fresh.devices.photoFiles.read(...uri.split('/')))).toEqual(JPEG);
  expect(requestsTo(fresh, '/media')).toHaveLength(1);
});

test('a photo that no saved row uses is neither uploaded nor counted', async () => {
  const { phone, creditWithPhoto, onServer } = await accountWithCamera();
  await phone.session.photos.keep(jpeg(1));
  await creditWithPhoto(jpeg(2), { note: 'bad' });
  phone.line = (request, deliver) =>
    request.path === '/media' ? lines.offline() : lines.forbids('bad')(request, deliver);
  await phone.sync();
  const [refused] = await phone.store.read(readRefusedActions);

  await discardAction(phone.store, refused.id);
  await phone.reconnect();

  expect(phone.status.unsentPhotos).toBe(0);
  expect(await onServer('Photo')).toEqual([]);
});

test('a stalled photo holds up no money, and is tried again', async () => {
  const { phone, credit, creditWithPhoto, onServer } = await accountWithCamera();
  phone.line = lines.at('/media', never);
  await creditWithPhoto(jpeg(1));
  await creditWithPhoto(jpeg(2));
  await time.pass(1000);

  await credit(phone, 5);
  await time.pass(1000);
  expect(phone.status).toMatchObject({ pending: 0, unsentPhotos: 2 });
  expect(requestsTo(phone, '/media')).toHaveLength(1);

  phone.line = lines.good;
  await time.pass(30_000);
  expect(await onServer('Photo')).toHaveLength(2);
});

test('a refused photo holds up no other, is not sent again, and survives a sign-out', async () => {
  const { phone, number, creditWithPhoto, onServer } = await accountWithCamera();
  const url = await creditWithPhoto(Buffer.from('not an image'));
  await creditWithPhoto(JPEG);

  await time.pass(3_600_000);
  await phone.signOut();
  await phone.signIn(number);

  expect(requestsTo(phone, '/media')).toHaveLength(2);
  expect(await onServer('Photo')).toHaveLength(1);
  expect(phone.status.unsentPhotos).toBe(1);
  expect(await phone.session.photos.uriOf(url)).not.toBeNull();
});

test('a photo that the other phone has not sent yet arrives later, with a signal', async () => {
  const { phone, number, creditWithPhoto } = await accountWithCamera();
  phone.line = lines.at('/media', lines.offline);
  const url = await creditWithPhoto(JPEG);
  await phone.sync();
  const other = await signedInPhone(number);
  const heard = [];
  other.store.onChange((topics) => heard.push(...topics));
  expect(await other.session.photos.uriOf(url)).toBeNull();

  await phone.reconnect();
  await time.pass(5000);

  expect(heard).toEqual(['Photo']);
  other.line = lines.offline;
  expect(await other.session.photos.uriOf(url)).not.toBeNull();
});

test('a login page is never stored as a photo, nor taken for an upload', async () => {
  const { phone, number, creditWithPhoto } = await accountWithCamera();
  phone.line = lines.at('/media', lines.page(200));
  const url = await creditWithPhoto(JPEG);
  await phone.sync();
  const other = await signedInPhone(number);
  other.line = lines.page(200);

  expect(phone.status.unsentPhotos).toBe(1);
  expect(await other.session.photos.uriOf(url)).toBeNull();
});
