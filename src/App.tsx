import './theme/global.css';

import { ExpoRoot } from 'expo-router';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';

import { CrashBoundary } from '@/components/feedback/CrashBoundary';
import type { Devices } from '@/device/devices';
import { AppProviders } from '@/providers/AppProviders';
import { forgetFailedReads } from '@/providers/query-client';
import { WordingProvider } from '@/providers/WordingProvider';
import { ThemeScope } from '@/theme/ThemeScope';

const routes = require.context('../app', true, /\.tsx$/);

void preventAutoHideAsync();

function afterCrash() {
  forgetFailedReads();
  hideSplash();
}

interface AppProps {
  devices: Devices;
}

export function App({ devices }: AppProps) {
  return (
    <ThemeScope>
      <StatusBar style="auto" />
      <WordingProvider>
        <CrashBoundary onCrash={afterCrash}>
          <AppProviders devices={devices}>
            <ExpoRoot context={routes} />
          </AppProviders>
        </CrashBoundary>
      </WordingProvider>
    </ThemeScope>
  );
}
