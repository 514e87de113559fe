import { useRef } from 'react';

/**
 * Returns responder props for a View. A touch or a drag calls `onChange({ x, y })`, relative to the
 * view, and a scroll that takes over the gesture calls `onChange(null)`. The view needs the style
 * `pointerEvents: 'box-only'`, or the point is relative to the child that was touched.
 */
export function useTouchPoint(onChange) {
  const originRef = useRef(null);

  // Page coordinates stay valid when the finger leaves the view during a drag.
  function handleMove({ nativeEvent: { pageX, pageY } }) {
    onChange({ x: pageX - originRef.current.x, y: pageY - originRef.current.y });
  }

  function handleGrant(event) {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    originRef.current = { x: pageX - locationX, y: pageY - locationY };
    handleMove(event);
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: handleGrant,
    onResponderMove: handleMove,
    onResponderTerminate: () => onChange(null),
  };
}
