import { debounce } from 'es-toolkit/function';

import { apiUrl } from '../devices/api-url';
import { trayStore, type ServerSms } from './store';

const CODE_SHOWN_MS = 30_000;

export function hideCode(): void {
  trayStore.setState({ freshCode: undefined });
}

const hideCodeLater = debounce(hideCode, CODE_SHOWN_MS);

/** Only the development server has this inbox. With any other the list stays empty. */
export async function refreshServerSms(): Promise<void> {
  const serverSms: ServerSms[] = await fetch(`${apiUrl}/dev/sms`)
    .then((response) => (response.ok ? response.json() : []))
    .catch(() => []);
  trayStore.setState({ serverSms });
}

export async function showNewestCode(): Promise<void> {
  await refreshServerSms();
  trayStore.setState(({ serverSms }) => ({
    freshCode: serverSms[0]?.text.match(/\p{Nd}{4,}/u)?.[0],
  }));
  hideCodeLater();
}
