import { useEffect, useState } from "react";

const AFTER_FRAME_MS = 200;

/** Follows `value` a moment late, for work that must not hold up the frame that shows a tap. */
export function useSoonAfter<Value>(value: Value): Value | undefined {
  const [late, setLate] = useState<Value>();
  useEffect(() => {
    const timer = setTimeout(() => setLate(value), AFTER_FRAME_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return late;
}
