import { useEffect, useState } from 'react';

/** The value, once it has stopped changing. */
export function useDebounced<Value>(value: Value, waitMs = 300): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const waiting = setTimeout(() => setSettled(value), waitMs);
    return () => clearTimeout(waiting);
  }, [value, waitMs]);
  return settled;
}
