import type { AppStore, RootState } from './store';

export type Stop = () => void;

/** Calls `onChange` with the selected value now and after each change to it. */
export function observeStore<Value>(
  store: AppStore,
  selector: (state: RootState) => Value,
  onChange: (value: Value) => void,
): Stop {
  let currentValue = selector(store.getState());
  const unsubscribe = store.subscribe(() => {
    const nextValue = selector(store.getState());
    if (nextValue !== currentValue) {
      currentValue = nextValue;
      onChange(nextValue);
    }
  });
  onChange(currentValue);
  return unsubscribe;
}

/** Starts a task whenever `condition` becomes true and stops it when it becomes false. */
export function runWhile(
  store: AppStore,
  condition: (state: RootState) => boolean,
  startTask: () => Stop,
): Stop {
  let stopTask: Stop | undefined;
  const unsubscribe = observeStore(store, condition, shouldRun => {
    stopTask?.();
    stopTask = shouldRun ? startTask() : undefined;
  });
  return () => {
    unsubscribe();
    stopTask?.();
  };
}

export function combineStops(stops: Stop[]): Stop {
  return () => stops.forEach(stop => stop());
}
