import { useState } from 'react';

import { signInProblemOf } from '@/api/errors';
import { failureKey } from '@/i18n/failure';
import type { Wording } from '@/i18n/wording';
import { useWording } from '@/providers/WordingProvider';

function describe({ t }: Wording, error: unknown): string {
  const problem = signInProblemOf(error);
  if (problem.kind === 'phoneTrouble') return t(failureKey(error));
  if (problem.kind !== 'tooManyTries') return t(`auth.${problem.kind}`);
  const minutes = Math.max(1, Math.ceil(problem.retryAfterSeconds / 60));
  return minutes <= 90
    ? t('auth.waitMinutes', { count: minutes })
    : t('auth.waitHours', { hours: Math.ceil(minutes / 60) });
}

/** Makes a sign-in call. If it fails, the result is null and `problem` says why. */
export function useSignInCall() {
  const wording = useWording();
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  function call<T>(request: Promise<T>): Promise<T | null> {
    setFailure(null);
    return request.catch((error: unknown) => {
      setFailure({ error });
      return null;
    });
  }
  return { call, problem: failure && describe(wording, failure.error) };
}
