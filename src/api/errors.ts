import type { RefusalReply } from '@bakinama/core/protocol';

type ApiFailure =
  /** No reply came, or one that is not the API's, such as a Wi-Fi login page. */
  | 'offline'
  | 'timedOut'
  /** A 5xx that is not the API's own, such as a proxy's page. */
  | 'serverDown'
  /** The API itself said no: see `refusal`. */
  | 'refused'
  /** The phone holds no token that the server still takes. */
  | 'needsSignIn';

export type Refusal = RefusalReply['error'] & { status: number; retryAfterSeconds: number };

/** Every failed call rejects with this. */
export class ApiError extends Error {
  readonly failure: ApiFailure;
  readonly refusal?: Refusal;

  constructor(failure: ApiFailure, refusal?: Refusal) {
    super(refusal?.message ?? `The call to the server failed: ${failure}`);
    this.failure = failure;
    this.refusal = refusal;
  }
}

export function failedWith(error: unknown, ...failures: ApiFailure[]): boolean {
  return error instanceof ApiError && failures.includes(error.failure);
}

/** Set only when the API itself refused, so its `status` is never a proxy's or a portal's. */
export function refusalOf(error: unknown): Refusal | undefined {
  return error instanceof ApiError ? error.refusal : undefined;
}

/** Whose fault an error is. `phoneTrouble` is anything but a call, such as a full disk. */
export type Trouble = 'offline' | 'serverTrouble' | 'needsSignIn' | 'phoneTrouble';

export function troubleOf(error: unknown): Trouble {
  if (!(error instanceof ApiError)) return 'phoneTrouble';
  if (failedWith(error, 'offline', 'timedOut')) return 'offline';
  return error.failure === 'needsSignIn' ? 'needsSignIn' : 'serverTrouble';
}

type SignInProblem =
  | { kind: 'offline' | 'wrongCode' | 'notMobile' | 'gatewayFailed' }
  | { kind: 'serverTrouble' | 'phoneTrouble' }
  | { kind: 'tooManyTries'; retryAfterSeconds: number };

/** What to tell the user when `requestCode` or `signIn` rejects. */
export function signInProblemOf(error: unknown): SignInProblem {
  const refusal = refusalOf(error);
  switch (refusal?.status) {
    case 401:
      return { kind: 'wrongCode' };
    case 422:
      return { kind: 'notMobile' };
    case 429:
      return { kind: 'tooManyTries', retryAfterSeconds: refusal.retryAfterSeconds };
    case 502:
      return { kind: 'gatewayFailed' };
  }
  const trouble = troubleOf(error);
  return { kind: trouble === 'needsSignIn' ? 'serverTrouble' : trouble };
}
