import {
  createContext,
  use,
  useEffect,
  type Context,
  type Dispatch,
  type SetStateAction,
} from 'react';

type Count = Dispatch<SetStateAction<number>>;

/** How a sheet counts the inputs in it that hold newly typed text. */
export const UnsavedTextContext: Context<Count> = createContext<Count>(() => undefined);

export function useReportUnsavedText(unsaved: boolean): void {
  const count = use(UnsavedTextContext);
  useEffect(() => {
    if (!unsaved) return;
    count((inputs) => inputs + 1);
    return () => count((inputs) => inputs - 1);
  }, [count, unsaved]);
}
