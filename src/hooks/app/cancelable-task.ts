import { useEffect, useRef, useState } from "react";

type TaskOptions = {
  signal: AbortSignal;
  /** Receives the finished fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
};

type CancelableTask = {
  /** Resolves to null if the task is canceled, or if another one is still running. */
  runTask: <Result>(
    task: (options: TaskOptions) => Promise<Result>
  ) => Promise<Result | null>;
  /** Null while no task is running. */
  fraction: number | null;
  cancelTask: () => void;
};

/** Runs one long task at a time and tracks its progress. Unmounting cancels it. */
function useCancelableTask(): CancelableTask {
  const controllerRef = useRef<AbortController>(null);
  const [fraction, setFraction] = useState<number | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function reportProgress(finishedFraction: number): void {
    // A native progress event can arrive after its task has ended.
    if (controllerRef.current) setFraction(finishedFraction);
  }

  async function runTask<Result>(
    task: (options: TaskOptions) => Promise<Result>
  ): Promise<Result | null> {
    if (controllerRef.current) return null;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setFraction(0);
    try {
      const result = await task({ signal, onProgress: reportProgress });
      return signal.aborted ? null : result;
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      controllerRef.current = null;
      setFraction(null);
    }
  }

  return {
    runTask,
    fraction,
    cancelTask: () => controllerRef.current?.abort(),
  };
}

export { useCancelableTask };
export type { TaskOptions };
