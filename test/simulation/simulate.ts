import { readRefusedActions } from '@/sync/refusals';
import { discardAction, resendAction } from '@/sync/resolve';

import { checkAccount, checkPhoneMidway, checkSaveShows } from './checks';
import { correct, doSomething } from './deeds';
import { createWorld } from './world';

const STEPS = 60;
const DAY = 86_400_000;

/** A set of runs proves nothing about a fault that never happened in it. */
export const FAULTS = [
  'lostRequest',
  'lostReply',
  'timeOut',
  'duplicate',
  'lateRequest',
  'loginPage',
  'errorAfterCommit',
  'kill',
  'killInTransaction',
  'wrongClock',
  'expiredToken',
  'expiredSignIn',
  'refusal',
  'resend',
  'discard',
  'lostEdit',
  'signOutWithUnsent',
  'secondAccount',
];

async function resolveRefusal(world, phone) {
  const [refused] = (await phone.finish(phone.store.read(readRefusedActions))) ?? [];
  if (!refused) return;
  const { model } = world.accountOn(phone);
  const deed = model.standing().find(({ actionId }) => actionId === refused.id);
  if (deed.table !== 'Invoice' && world.random.chance(0.5)) {
    await world.perform(phone, () => correct(phone, deed));
    deed.isResent = true;
    await phone.finish(resendAction(phone.store, refused.id).then(() => world.count('resend')));
    return;
  }
  const discarding = discardAction(phone.store, refused.id);
  await phone.finish(discarding.then(() => model.discard(deed)).then(() => world.count('discard')));
}

const events = {
  resolveRefusal,
  async save(world, phone) {
    const deed = await world.perform(phone, () => doSomething(world, phone));
    if (!deed) return;
    await checkSaveShows(world, phone, deed);
    if (phone.clockAheadMs !== 0) world.count('wrongClock');
    if (deed.model === world.guest.model) world.count('secondAccount');
  },
  foreground: (world, phone) => phone.session.sync.nudge(),
  syncNow: (world, phone) => void phone.session.sync.syncNow(),
  switchNetwork(world, phone) {
    phone.isOffline = !phone.isOffline;
    return phone.reconnect(phone.line);
  },
  setClock({ random }, phone) {
    phone.clockAheadMs = random.pick([0, 1, -1, 365, -365]) * DAY;
  },
  expireToken: (world, phone) => phone.expire('AccessToken'),
  expireSignIn: (world, phone) => phone.expire('Session'),
  signOut(world, phone) {
    if (phone.status.pending > 0) world.count('signOutWithUnsent');
    return phone.signOut();
  },
};

async function signIn(world, phone) {
  const isBorrowed = phone === world.phones.at(-1) && world.random.chance(0.5);
  phone.isOffline = false;
  await phone.signIn((isBorrowed ? world.guest : world.owner).number).catch((error) => {
    if (!error.failure) throw error;
  });
}

async function takeStep(world) {
  const { random, count } = world;
  const phone = random.pick(world.phones);
  if (phone.isDead) {
    count(phone.isInTransaction ? 'killInTransaction' : 'kill');
    await phone.start();
  }
  if (phone.session) await checkPhoneMidway(world, phone);
  if (random.chance(0.1)) phone.killAfter(random.int(0, random.pick([15, 60])));

  if (phone.state.isExpired) count('expiredSignIn');
  if (phone.state.isExpired && random.chance(0.5)) phone.sessions.continueOffline();
  else if (!phone.session || phone.status.activity === 'needsSignIn') return signIn(world, phone);

  const event = random.weighted({
    save: phone.status.restore ? 0 : 70,
    resolveRefusal: phone.status.refused ? 25 : 0,
    foreground: 6,
    syncNow: 2,
    switchNetwork: 10,
    setClock: 4,
    expireToken: 1.5,
    expireSignIn: 0.7,
    signOut: phone === world.phones.at(-1) ? 8 : 1,
  });
  await events[event](world, phone);
}

/** Brings an account's phones to rest, with each refusal dealt with, and checks them. */
async function settle(world, account, phones) {
  for (const phone of phones) {
    if (phone.session && world.accountOn(phone) !== account) await phone.signOut();
    if (phone.session) await phone.sync();
    if (!phone.session || phone.status.activity === 'needsSignIn')
      await phone.signIn(account.number);
    for (let round = 0; round < STEPS && phone.status.pending > 0; round++) {
      await resolveRefusal(world, phone);
      await phone.sync();
    }
  }
  for (const phone of phones) await phone.sync();
  await checkAccount(world, account, phones);

  // This comes last, because a repair would hide what the checks look for.
  for (const phone of phones) {
    await phone.syncNow();
    const outcome = phone.status.verification?.outcome;
    world.expect(outcome === 'matched', 4, `${phone.name}'s verification says ${outcome}`);
    world.count('lostEdit', phone.status.lostEdits);
  }
}

async function run(world) {
  const { phones, time, random, owner, guest } = world;
  for (const phone of phones) {
    await phone.start();
    await phone.signIn(owner.number);
    await phone.finish(phone.session.sync.whenIdle());
    await events.save(world, phone);
    await phone.sync();
  }

  world.isCalm = false;
  for (let step = 0; step < STEPS; step++) {
    await takeStep(world);
    await time.pass(random.int(0, random.pick([0, 0, 0, 300, 1500, 8000])));
  }

  world.isCalm = true;
  for (const phone of phones) {
    phone.isOffline = false;
    await phone.start();
  }
  await time.pass(90_000);
  await settle(world, guest, phones.slice(-1));
  await settle(world, owner, phones);
}

/** Runs one seed. The same seed gives the same run. */
export async function simulate(server, seed, tamper?) {
  const world = createWorld(server, seed, tamper);
  await run(world).catch((error) => world.problems.push(error.stack));
  return { seed, problems: world.problems, counts: world.counts };
}

export function totalsOf(results) {
  const totals = {};
  for (const [what, count] of results.flatMap(({ counts }) => Object.entries(counts))) {
    totals[what] = (totals[what] ?? 0) + count;
  }
  return totals;
}
