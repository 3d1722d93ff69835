import { useEffect, useState, type ReactNode } from 'react';

import { loadFonts } from '@/theme/fonts';

const LOCK = 'bakinama-tab';
/** A reloaded page can wait this long for the lock of the page that it replaces. */
const HANDOVER_MS = 500;

interface SingleTabProps {
  children: ReactNode;
}

/** SQLite in a browser serves one tab. A second one waits here until the first closes. */
export function SingleTab({ children }: SingleTabProps) {
  const [isOnlyTab, setIsOnlyTab] = useState(false);
  const [hasWaited, setHasWaited] = useState(false);

  useEffect(() => {
    const unmounted = Promise.withResolvers<void>();
    void navigator.locks.request(LOCK, () => {
      setIsOnlyTab(true);
      return unmounted.promise;
    });
    const timer = setTimeout(() => loadFonts().finally(() => setHasWaited(true)), HANDOVER_MS);
    return () => {
      clearTimeout(timer);
      unmounted.resolve();
    };
  }, []);

  if (isOnlyTab) return children;
  if (!hasWaited) return null;
  return (
    <main
      style={{
        margin: 'auto',
        padding: 24,
        font: '18px/1.6 NotoSansBengali_400Regular',
        textAlign: 'center',
      }}
    >
      <p lang="bn">বাকিনামা অন্য একটি ট্যাবে খোলা আছে। সেটি বন্ধ করলেই এখানে চালু হবে।</p>
      <p lang="en">Bakinama is open in another tab. Close that tab and it starts here.</p>
    </main>
  );
}
