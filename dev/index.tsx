import '@expo/metro-runtime';
import './browser.css';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { createDevDevices } from './devices';
import { SingleTab } from './devices/SingleTab';
import { DevTray } from './tray/DevTray';

const devices = createDevDevices();

function DevApp() {
  return (
    <SingleTab>
      <App devices={devices} />
      <DevTray />
    </SingleTab>
  );
}

registerRootComponent(DevApp);
