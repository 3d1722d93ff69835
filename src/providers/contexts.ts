import type { Day } from '@bakinama/core/days';
import type { Settings } from '@bakinama/core/records';

import type { Workspace } from '@/data/workspace';
import type { Devices } from '@/device/devices';
import type { Session, Sessions } from '@/session/types';

import { createRequiredContext } from './required-context';

/** Which part of the app the account's state allows. */
export type Stage = 'loading' | 'signIn' | 'restoring' | 'noShop' | 'open';

export const [DevicesContext, useDevices] = createRequiredContext<Devices>('set of devices');
export const [SessionsContext, useSessions] = createRequiredContext<Sessions>('session manager');
export const [SessionContext, useSession] = createRequiredContext<Session>('session');
export const [StageContext, useStage] = createRequiredContext<Stage>('stage');
export const [SettingsContext, useSettings] = createRequiredContext<Settings>('account');
export const [WorkspaceContext, useWorkspace] = createRequiredContext<Workspace>('open shop');
export const [TodayContext, useToday] = createRequiredContext<Day>('calendar');
