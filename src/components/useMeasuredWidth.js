import { useState } from 'react';

/** Returns the `width` of the view that takes `onLayout`: 0 until it has been laid out. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  return { width, onLayout: event => setWidth(event.nativeEvent.layout.width) };
}
