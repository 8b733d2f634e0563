import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { pack, unpack } from './format';

export interface StoredState<T> {
  value: T;
  /** The last write failed: the value is in memory only. */
  unsaved: boolean;
}

export interface StoredValue<T> {
  store: StoreApi<StoredState<T>>;
  /** Reads once. Rejects when the device's storage cannot be read, which is not the same as empty. */
  load: () => Promise<void>;
  get: () => T;
  /** Applies at once and saves in the background. Throws until a load has succeeded. */
  set: (value: T) => void;
  save: () => Promise<void>;
}

/** `revive` turns anything, nothing included, into a valid value. */
export function storedValue<T>(key: string, revive: (data: unknown) => T): StoredValue<T> {
  let defaults: T | undefined;
  const store = createStore<StoredState<T>>(() => ({
    // Defaults can be slow to find, and a usual start has loaded before anyone asks.
    get value(): T {
      return (defaults ??= revive(undefined));
    },
    unsaved: false,
  }));
  let loaded = false;

  const get = (): T => store.getState().value;

  async function load(): Promise<void> {
    if (loaded) return;
    const text = await AsyncStorage.getItem(key);
    // Another load may have ended meanwhile, and its value may have been changed since.
    if (loaded) return;
    loaded = true;
    store.setState({ value: revive(unpack(text)), unsaved: false }, true);
  }

  async function save(): Promise<void> {
    if (!loaded) return;
    try {
      await AsyncStorage.setItem(key, pack(get()));
      store.setState({ unsaved: false });
    } catch {
      store.setState({ unsaved: true });
    }
  }

  function set(value: T): void {
    if (!loaded) throw new Error(`${key} was changed before it was loaded`);
    store.setState({ value });
    void save();
  }

  return { store, load, get, set, save };
}
