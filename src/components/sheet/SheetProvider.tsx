import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

const HasOpenSheetContext = createContext(false);

export function useHasOpenSheet(): boolean {
  return useContext(HasOpenSheetContext);
}

export const IsInSheetContext = createContext(false);

/** Counts the calling sheet as open while it is mounted. */
export function useRegisterOpenSheet(): void {
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);
  useEffect(() => {
    setOpenSheetCount?.((count) => count + 1);
    return () => setOpenSheetCount?.((count) => count - 1);
  }, [setOpenSheetCount]);
}

/** Hosts the sheets. Their content can use the contexts above this provider, and none below it. */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        {/* Android has no modal views, so TalkBack would reach the screen behind a sheet. */}
        <View
          // Flattening and unflattening this view would re-attach the whole navigator.
          collapsable={false}
          importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          <HasOpenSheetContext value={openSheetCount > 0}>{children}</HasOpenSheetContext>
        </View>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
