import { useCallback, useLayoutEffect, useRef, useState } from "react";

/**
 * Runs an async `action` for a control. `run` resolves with `{ result }` or `{ error }` and never
 * rejects. A second call while it runs, such as a double tap, joins the first.
 */
export function useAction(action) {
  const [state, setState] = useState({ isRunning: false, error: null });
  const latestAction = useRef(action);
  const activeRun = useRef(null);
  useLayoutEffect(() => {
    latestAction.current = action;
  });

  const run = useCallback((...actionArguments) => {
    async function runAction() {
      setState({ isRunning: true, error: null });
      try {
        return { result: await latestAction.current(...actionArguments) };
      } catch (error) {
        return { error };
      }
    }
    activeRun.current ??= runAction().then((outcome) => {
      activeRun.current = null;
      setState({ isRunning: false, error: outcome.error ?? null });
      return outcome;
    });
    return activeRun.current;
  }, []);

  const clearError = useCallback(() => setState((current) => ({ ...current, error: null })), []);
  return { ...state, run, clearError };
}
