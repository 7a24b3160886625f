import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useId, useMemo, useState } from 'react';
import type { Dispatch, PropsWithChildren, ReactElement, SetStateAction } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface SheetStack {
  /** The open sheets, the topmost last. */
  sheetIds: string[];
  setSheetIds: Dispatch<SetStateAction<string[]>>;
}

const SheetStackContext = createContext<SheetStack>({ sheetIds: [], setSheetIds: () => undefined });

/** Android has no `accessibilityViewIsModal`, so a covered view is hidden from TalkBack instead. */
function getTalkBackProps(isCovered: boolean): ViewProps {
  return {
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
    // Otherwise the view is flattened until it is covered, and its native children are remounted.
    collapsable: false,
  };
}

/** Puts a sheet on the stack while it is mounted. Returns the props for its content view. */
export function useSheetStack(): ViewProps {
  const { sheetIds, setSheetIds } = use(SheetStackContext);
  const sheetId = useId();
  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);
  return getTalkBackProps(sheetIds.at(-1) !== sheetId);
}

/** Hosts the sheets that open over `children`. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ sheetIds, setSheetIds }), [sheetIds]);
  return (
    <SheetStackContext value={stack}>
      <BottomSheetModalProvider>
        <View style={styles.screens} {...getTalkBackProps(sheetIds.length > 0)}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
