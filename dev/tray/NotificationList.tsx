import { format } from 'date-fns/format';
import { useStore } from 'zustand';

import { dropAlarms, tapNotification } from '../devices/notifications';
import { Section } from './Section';
import { trayStore } from './store';

interface NotificationListProps {
  onTapped(): void;
}

export function NotificationList({ onTapped }: NotificationListProps) {
  const { shown, scheduled } = useStore(trayStore);

  function tap(coldStart: boolean) {
    tapNotification({ coldStart });
    onTapped();
  }

  return (
    <Section title="Notifications">
      {scheduled.length > 0 && <button onClick={dropAlarms}>Drop all alarms</button>}
      <ul>
        {[...shown, ...scheduled].map(({ fireAt, title, body }, index) => (
          <li key={index}>
            {index < shown.length ? 'Shown' : 'Scheduled for'}
            {` ${format(fireAt, 'd MMM, HH:mm')}\n${title}\n${body}\n`}
            <button onClick={() => tap(false)}>Tap</button>
            <button onClick={() => tap(true)}>Tap from a cold start</button>
          </li>
        ))}
      </ul>
    </Section>
  );
}
