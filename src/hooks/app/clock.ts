import { useCallback, useSyncExternalStore } from "react";

import { subscribeToAppState } from "@/hooks/app/foreground";

/**
 * Returns `select(now)` and re-renders only when that value changes. Unlike a timer set for the
 * change, polling every `intervalMs` also follows a changed clock or time zone.
 */
function useClockValue<Value extends string | number | boolean>(
  select: (now: number) => Value,
  intervalMs = 1000
): Value {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const pollTimer = setInterval(onChange, intervalMs);
      const unsubscribe = subscribeToAppState(onChange);
      return () => {
        clearInterval(pollTimer);
        unsubscribe();
      };
    },
    [intervalMs]
  );
  return useSyncExternalStore(subscribe, () => select(Date.now()));
}

export { useClockValue };
