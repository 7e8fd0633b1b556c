import { createContext, useContext } from 'react';

/** The screen that is open beside a list in the wide layout. */
export const OpenDetailContext = createContext<{ name: string; params?: object } | undefined>(
  undefined,
);

/** Reports whether the screen beside this list has value as its name or as one of its params. */
export function useIsOpenDetail(value: string | undefined): boolean {
  const route = useContext(OpenDetailContext);
  return (
    value !== undefined &&
    route !== undefined &&
    [route.name, ...Object.values(route.params ?? {})].includes(value)
  );
}
