import { useEffect, useState } from 'react';

/** Returns a function that resolves to `value` as of the next render in which `isSettled` holds. */
export function useSettledValue<Value>(value: Value, isSettled: boolean): () => Promise<Value> {
  const [resolvers, setResolvers] = useState<((value: Value) => void)[]>([]);
  useEffect(() => {
    if (!isSettled || resolvers.length === 0) return;
    resolvers.forEach(resolve => resolve(value));
    setResolvers([]);
  }, [value, isSettled, resolvers]);
  return () => new Promise(resolve => setResolvers(current => [...current, resolve]));
}
