import { useEffect, useEffectEvent } from 'react';

/** Unlike React Native's own mock, calls onDismiss once hidden, as iOS does. */
export default function Modal({ visible = true, onDismiss, children }) {
  const handleDismiss = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (!visible) {
      handleDismiss();
    }
  }, [visible]);

  return visible ? children : null;
}
