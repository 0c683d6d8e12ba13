import { useFocusEffect } from "expo-router";
import { type FocusEvent, useCallback, useRef } from "react";

/** Props for a screen's frame. Coming back to the screen returns the keyboard to where it was. */
export function useFocusReturn(): { onFocus: (event: FocusEvent<HTMLElement>) => void } {
  const control = useRef<HTMLElement>(null);
  useFocusEffect(useCallback(() => control.current?.focus(), []));
  return {
    onFocus({ target }) {
      // Focusing a text field would raise the on-screen keyboard.
      control.current = target.matches(":focus-visible:not(input, textarea)") ? target : null;
    },
  };
}
