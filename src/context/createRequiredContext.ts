import { createContext, useContext, type Context } from 'react';

/** A context without a default value, and the hook that reads it. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useValue(): Value {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`Context "${name}" has no provider above this component.`);
    }
    return value;
  }

  return [context, useValue];
}
