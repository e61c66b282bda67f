import { useCallback, useSyncExternalStore } from "react";
import { AppState } from "react-native";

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
      const subscription = AppState.addEventListener("change", onChange);
      return () => {
        clearInterval(pollTimer);
        subscription.remove();
      };
    },
    [intervalMs]
  );
  return useSyncExternalStore(subscribe, () => select(Date.now()));
}

export { useClockValue };
