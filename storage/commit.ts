import type { StoredValue } from './storedValue';

/** Changes a loaded value and waits for the device. False when it is in memory only. */
export async function commit<T>({ store, save }: StoredValue<T>, value: T): Promise<boolean> {
  store.setState({ value });
  await save();
  return !store.getState().unsaved;
}
