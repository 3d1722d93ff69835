import { noop } from 'es-toolkit/function';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDevices, useSessions } from '@/providers/contexts';

import { refreshPermission, usePermission } from './permission';
import { createScheduler } from './scheduler';

/** Runs the scheduler. It belongs above sign-in, so that it is there to cancel after a sign-out. */
export function useReminderSchedule(): void {
  const sessions = useSessions();
  const { notifications } = useDevices();

  useEffect(() => {
    const scheduler = createScheduler(sessions.state, notifications);
    const stop = scheduler.start();
    const leavePermission = usePermission.subscribe((now, before) => {
      if (before.permission && before.permission !== now.permission) void scheduler.reapply();
    });
    const readPermission = () => refreshPermission(notifications).catch(noop);
    void readPermission();

    const appState = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return void scheduler.flush();
      void readPermission();
      void scheduler.reapply();
    });
    return () => {
      appState.remove();
      leavePermission();
      stop();
    };
  }, [sessions, notifications]);
}
