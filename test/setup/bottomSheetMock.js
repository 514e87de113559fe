// Like the library, renders a presented sheet beside the provider's children instead of in place.
import { createContext, useContext, useEffect, useImperativeHandle, useState } from 'react';

export { ScrollView as BottomSheetScrollView } from 'react-native';

const SetContentContext = createContext(null);

export function BottomSheetModalProvider({ children }) {
  const [content, setContent] = useState(null);
  return (
    <SetContentContext value={setContent}>
      {children}
      {content}
    </SetContentContext>
  );
}

export function BottomSheetModal({ ref, children }) {
  const setContent = useContext(SetContentContext);
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true) }));

  useEffect(() => {
    setContent(isPresented ? children : null);
  }, [setContent, isPresented, children]);

  useEffect(() => () => setContent(null), [setContent]);

  return null;
}
