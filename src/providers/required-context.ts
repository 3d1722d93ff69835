import { createContext, use } from 'react';

/** A context, and a hook that throws where nothing provides it. */
export function createRequiredContext<T>(name: string) {
  const Context = createContext<T | null>(null);
  function useValue(): T {
    const value = use(Context);
    if (value === null) throw new Error(`There is no ${name} here`);
    return value;
  }
  return [Context, useValue] as const;
}
