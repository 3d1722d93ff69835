import { useState } from 'react';
import { createPortal } from 'react-dom';
import { useStore } from 'zustand';

import { Inbox } from './Inbox';
import { NotificationList } from './NotificationList';
import { refreshServerSms } from './server-sms';
import { trayStore } from './store';
import { TRAY_CSS } from './styles';
import { Switches } from './Switches';

/** Shows what the stand-ins received, and makes them fail. The portal keeps it above sheets. */
export function DevTray() {
  const [isOpen, setIsOpen] = useState(false);
  const freshCode = useStore(trayStore, (state) => state.freshCode);

  function toggle() {
    if (!isOpen) void refreshServerSms();
    setIsOpen(!isOpen);
  }

  return createPortal(
    <aside id="dev-tray" lang="en" aria-label="Stand-in phone">
      <style>{TRAY_CSS}</style>
      {isOpen && (
        <div>
          <Switches />
          <Inbox />
          <NotificationList onTapped={() => setIsOpen(false)} />
        </div>
      )}
      <button aria-label="Dev tray" title="Dev tray" aria-expanded={isOpen} onClick={toggle}>
        {isOpen && '▲'}
      </button>
      {freshCode && !isOpen && <output>SMS: {freshCode}</output>}
    </aside>,
    document.body,
  );
}
