import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useReducer } from 'react';

import { Column } from './Layout';
import { hideToast } from './toast';
import { TouchBlocker } from './TouchBlocker';

const AddOpenCountContext = createContext(null);

function applyOpenCountChange({ openCount, changeCount }, delta) {
  return { openCount: openCount + delta, changeCount: changeCount + 1 };
}

/** Renders sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }) {
  const [{ openCount, changeCount }, addOpenCount] = useReducer(applyOpenCountChange, {
    openCount: 0,
    changeCount: 0,
  });

  return (
    <AddOpenCountContext value={addOpenCount}>
      <BottomSheetModalProvider>
        <Column isFlexible collapsable={false} aria-hidden={openCount > 0}>
          {children}
        </Column>
      </BottomSheetModalProvider>
      {changeCount > 0 && <TouchBlocker key={changeCount} />}
    </AddOpenCountContext>
  );
}

export function useSheetRegistration() {
  const addOpenCount = useContext(AddOpenCountContext);
  useEffect(() => {
    // A toast would cover the sheet's last button with its Undo.
    hideToast();
    addOpenCount(1);
    return () => addOpenCount(-1);
  }, [addOpenCount]);
}
