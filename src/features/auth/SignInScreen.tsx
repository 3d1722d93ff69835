import { useState } from 'react';

import { CodeStep } from './CodeStep';
import { PhoneStep } from './PhoneStep';
import type { SentCode } from './send-code';

export function SignInScreen() {
  const [sent, setSent] = useState<SentCode | null>(null);
  const [isOnCode, setIsOnCode] = useState(false);

  function showCodeStep(code: SentCode) {
    setSent(code);
    setIsOnCode(true);
  }

  if (sent && isOnCode)
    return <CodeStep sent={sent} onResent={setSent} onChangeNumber={() => setIsOnCode(false)} />;
  return <PhoneStep lastSent={sent} onSent={showCodeStep} />;
}
