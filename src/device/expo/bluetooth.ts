import { once } from 'es-toolkit/function';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';

import { PrinterError } from '../receipt-printer';
import { untilAborted } from '../until-aborted';

/** Creating the manager is what makes iOS ask for permission. */
const sharedManager = once(() => new BleManager());

async function askAndroid(apiLevel: number): Promise<boolean> {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  const answers = await PermissionsAndroid.requestMultiple(
    apiLevel >= 31 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION],
  );
  return Object.values(answers).every((answer) => answer === 'granted');
}

/** The state is unknown while the radio starts and while iOS asks for permission. */
function settledState(manager: BleManager): Promise<State> {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

/** The Bluetooth manager, once it is allowed and switched on, or null if `signal` aborts first. */
export async function openBluetooth(signal: AbortSignal): Promise<BleManager | null> {
  if (Platform.OS === 'android' && !(await askAndroid(Platform.Version))) {
    throw new PrinterError('denied');
  }
  const manager = sharedManager();
  const state = await Promise.race([settledState(manager), untilAborted(signal)]);
  if (signal.aborted) return null;
  if (state === State.Unauthorized) throw new PrinterError('denied');
  if (state !== State.PoweredOn) throw new PrinterError('bluetoothOff');
  return manager;
}
