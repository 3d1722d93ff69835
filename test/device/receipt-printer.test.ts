import { PermissionsAndroid, Platform } from 'react-native';

import { receiptPrinter } from '@/device/expo/receipt-printer';

const mockManager = {};

jest.mock('es-toolkit/promise', () => ({ delay: async () => {} }));
jest.mock('react-native', () => ({
  Platform: {},
  PermissionsAndroid: {
    PERMISSIONS: {
      ACCESS_FINE_LOCATION: 'location',
      BLUETOOTH_CONNECT: 'connect',
      BLUETOOTH_SCAN: 'scan',
    },
    requestMultiple: jest.fn(async () => ({ any: 'granted' })),
  },
}));
jest.mock('react-native-ble-plx', () => ({
  BleManager: jest.fn(() => mockManager),
  BleErrorCode: {
    BluetoothUnauthorized: 101,
    BluetoothPoweredOff: 102,
    LocationServicesDisabled: 601,
  },
  State: new Proxy({}, { get: (_, name) => name }),
}));

const JOB = Uint8Array.from({ length: 250 }, (_, index) => index);
const uuid = (short) => `0000${short}-0000-1000-8000-00805f9b34fb`;
let radio;

function characteristic(short, kind) {
  async function write(base64) {
    if (radio.writes.length === radio.failsAfter) throw new Error('Device was disconnected');
    radio.writes.push({ short, bytes: [...Buffer.from(base64, 'base64')] });
  }
  return { uuid: uuid(short), [`isWritable${kind}`]: true, [`write${kind}`]: write };
}

function service(short, ...characteristics) {
  return { uuid: uuid(short), characteristics: async () => characteristics };
}

function send({ signal = new AbortController().signal, onProgress = () => {} } = {}) {
  return receiptPrinter.send('printer', JOB, { signal, onProgress });
}

beforeEach(() => {
  Object.assign(Platform, { OS: 'android', Version: 34 });
  radio = {
    states: ['Unknown', 'PoweredOn'],
    writes: [],
    requestMTU: async () => ({ mtu: 185 }),
    services: [
      service('1800', characteristic('2a00', 'WithResponse')),
      service('ff00', characteristic('ff01', 'Never'), characteristic('ff02', 'WithoutResponse')),
      service('18f0', characteristic('2af1', 'WithResponse')),
    ],
  };
  Object.assign(mockManager, {
    onStateChange(listener) {
      setImmediate(() => radio.states.forEach(listener));
      return { remove() {} };
    },
    connectToDevice: jest.fn(async () => ({
      mtu: 23,
      requestMTU: radio.requestMTU,
      discoverAllServicesAndCharacteristics: async () => {},
      services: async () => radio.services,
    })),
    cancelDeviceConnection: jest.fn(async () => {}),
    stopDeviceScan: jest.fn(async () => {}),
  });
});

test('a job goes to the usual characteristic in chunks of at most 100 bytes', async () => {
  const onProgress = jest.fn();
  await send({ onProgress });
  expect(radio.writes.map(({ short }) => short)).toEqual(['2af1', '2af1', '2af1']);
  expect(radio.writes.flatMap(({ bytes }) => bytes)).toEqual([...JOB]);
  expect(onProgress.mock.calls.flat()).toEqual([0.4, 0.8, 1]);
  expect(mockManager.cancelDeviceConnection).toHaveBeenCalledWith('printer');
});

test('an unusual printer gets the smallest packets, on anything writable but its name', async () => {
  radio.services.pop();
  radio.requestMTU = () => Promise.reject(new Error('MTU change failed'));
  await send();
  expect(radio.writes[0]).toEqual({ short: 'ff02', bytes: [...JOB.subarray(0, 20)] });
  expect(radio.writes.flatMap(({ bytes }) => bytes)).toEqual([...JOB]);
});

test.each([
  [31, ['scan', 'connect']],
  [30, ['location']],
])('Android API level %i is asked for %j', async (level, permissions) => {
  Platform.Version = level;
  PermissionsAndroid.requestMultiple.mockResolvedValueOnce({ a: 'granted', b: 'never_ask_again' });
  await expect(send()).rejects.toMatchObject({ problem: 'denied' });
  expect(PermissionsAndroid.requestMultiple).toHaveBeenLastCalledWith(permissions);
});

test.each([
  ['denied', () => (radio.states = ['Unknown', 'Unauthorized'])],
  ['bluetoothOff', () => (radio.states = ['PoweredOff'])],
  ['notConnected', () => mockManager.connectToDevice.mockRejectedValue(new Error('Timed out'))],
  ['notConnected', () => (radio.services.length = 1)],
])('a job that cannot start is %s', async (problem, arrange) => {
  Platform.OS = 'ios';
  arrange();
  await expect(send()).rejects.toMatchObject({ problem });
  expect(radio.writes).toEqual([]);
});

test('half a job is never sent again', async () => {
  radio.failsAfter = 1;
  mockManager.cancelDeviceConnection.mockRejectedValue(new Error('Not connected'));
  await expect(send()).rejects.toMatchObject({ problem: 'interrupted' });
  expect(mockManager.connectToDevice).toHaveBeenCalledTimes(1);
});

test('cancelling stops after the current chunk', async () => {
  const job = new AbortController();
  const sending = send({ signal: job.signal, onProgress: () => job.abort() });
  await expect(sending).rejects.toMatchObject({ problem: 'interrupted' });
  expect(radio.writes).toHaveLength(1);
});

test('a scan is unfiltered, reports each named device once, and stops when told', async () => {
  const scan = new AbortController();
  const named = { id: 'a', name: 'RPP02N' };
  mockManager.startDeviceScan = jest.fn(async (_services, _options, report) => {
    [named, { id: 'b' }, named, { id: 'c', localName: 'MTP' }].forEach((each) =>
      report(null, each),
    );
    scan.abort();
  });
  const onFound = jest.fn();
  await receiptPrinter.scan(onFound, scan.signal);
  expect(onFound.mock.calls.flat()).toEqual([named, { id: 'c', name: 'MTP' }]);
  expect(mockManager.startDeviceScan.mock.lastCall[0]).toBeNull();
  expect(mockManager.stopDeviceScan).toHaveBeenCalled();
});

test('a scan that fails names the cause', async () => {
  mockManager.startDeviceScan = async (_services, _options, report) => report({ errorCode: 102 });
  const scanning = receiptPrinter.scan(() => {}, new AbortController().signal);
  await expect(scanning).rejects.toMatchObject({ problem: 'bluetoothOff' });
});
