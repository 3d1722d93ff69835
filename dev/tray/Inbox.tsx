import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Section } from './Section';
import { trayStore, type Received } from './store';

const CODES_LISTED = 3;

function describe(item: Received): ReactNode {
  switch (item.kind) {
    case 'sms':
      return `SMS to ${item.phone}\n${item.text}`;
    case 'sharedText':
      return `Shared text\n${item.text}`;
    case 'call':
      return `Call to ${item.phone}`;
    case 'settings':
      return "Opened the phone's settings";
    case 'pdf':
      return (
        <>
          {`PDF ${item.action}\n`}
          <a href={item.url} target="_blank">
            {item.fileName}
          </a>
        </>
      );
    case 'receipt':
      return (
        <>
          {`${item.printer} printed ${item.width} × ${item.height} dots`}
          <img src={item.url} alt="Printed receipt" />
        </>
      );
  }
}

export function Inbox() {
  const { serverSms, received } = useStore(trayStore);
  return (
    <>
      <Section title="Sign-in codes">
        <ul>
          {serverSms.slice(0, CODES_LISTED).map(({ to, text }, index) => (
            <li key={index}>{`To ${to}\n${text}`}</li>
          ))}
        </ul>
      </Section>
      <Section title="From the app">
        <ul>
          {received.map((item, index) => (
            <li key={received.length - index}>{describe(item)}</li>
          ))}
        </ul>
      </Section>
    </>
  );
}
