import { createContext, useContext, useEffect, useId } from 'react';

/** The fields of a sheet that hold something which closing it would lose. */
export const TypedFields = createContext<Set<string> | undefined>(undefined);

export function useTypedText(holdsText: boolean): void {
  const fields = useContext(TypedFields);
  const id = useId();
  useEffect(() => {
    if (holdsText) fields?.add(id);
    return () => void fields?.delete(id);
  }, [fields, holdsText, id]);
}
