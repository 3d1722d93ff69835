import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createPhoneDevices } from '@/device/expo';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('This bundle was built without EXPO_PUBLIC_API_URL');

const devices = createPhoneDevices(apiUrl);

function PhoneApp() {
  return <App devices={devices} />;
}

registerRootComponent(PhoneApp);
