import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useState } from 'react';

import { Column } from './Layout';
import { hideToast } from './toast';

const SetSheetCountContext = createContext(null);

/** Renders sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <Column isFlexible collapsable={false} aria-hidden={sheetCount > 0}>
          {children}
        </Column>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

export function useSheetRegistration() {
  const setSheetCount = useContext(SetSheetCountContext);
  useEffect(() => {
    // A toast would cover the sheet's last button with its Undo.
    hideToast();
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}
