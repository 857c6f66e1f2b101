import { createContext, useContext, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { spacing } from '../theme';

const SetFocusedFieldContext = createContext(null);

/**
 * A `ScrollView` for use in a `KeyboardAvoidingView`. When the keyboard shrinks it, it scrolls to
 * the focused `TextField`, which an iOS scroll view does not do by itself.
 */
export function FieldScrollView(props) {
  const scrollViewRef = useRef(null);
  const [focusedField, setFocusedField] = useState(null);

  function revealFocusedField(event) {
    const viewportHeight = event.nativeEvent.layout.height;
    const scrollView = scrollViewRef.current;
    focusedField?.measureLayout(scrollView.getInnerViewRef(), (x, y, width, height) => {
      const offsetY = y + height + spacing.sm - viewportHeight;
      scrollView.scrollTo({ y: Math.max(offsetY, 0), animated: false });
    });
  }

  return (
    <SetFocusedFieldContext value={setFocusedField}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onLayout={revealFocusedField}
        {...props}
      />
    </SetFocusedFieldContext>
  );
}

/** Returns `setFocusedField(view | null)` of the enclosing `FieldScrollView`, or null outside one. */
export function useSetFocusedField() {
  return useContext(SetFocusedFieldContext);
}
