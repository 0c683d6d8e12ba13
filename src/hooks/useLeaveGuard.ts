import { router, useFocusEffect, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCallback, useLayoutEffect, useRef } from "react";

import { holdBrowserHistory } from "@/platform/browserHistory";

/**
 * Sends hardware back, the edge swipe and the browser's Back to `onAttempt` instead of leaving
 * the screen at `path`. The result is the one way out, and goes Home.
 */
export function useLeaveGuard(guard: {
  path: string;
  onAttempt?: () => void;
  /** Whether closing or reloading the tab would lose something. */
  hasUnsavedWork?: () => boolean;
}): () => void {
  const navigation = useNavigation();
  const leaving = useRef(false);
  const latest = useRef(guard);
  useLayoutEffect(() => {
    latest.current = guard;
  });

  usePreventRemove(true, ({ data }) => {
    if (leaving.current) navigation.dispatch(data.action);
    else latest.current.onAttempt?.();
  });

  useFocusEffect(
    useCallback(
      () =>
        holdBrowserHistory({
          path: guard.path,
          onBlocked: () => latest.current.onAttempt?.(),
          warnsOnClose: () => latest.current.hasUnsavedWork?.() ?? false,
        }),
      [guard.path],
    ),
  );

  return useCallback(() => {
    leaving.current = true;
    router.dismissTo("/");
  }, []);
}
