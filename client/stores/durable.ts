import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { onSignOut } from "./session";

export interface Durable<State> {
  /** What is on the device, for drawing. */
  useStore: UseBoundStore<StoreApi<State>>;
  read: () => Promise<State>;
  /** Resolves once the change is on the device, and changes nothing if it cannot be written. */
  change: (update: (state: State) => State) => Promise<State>;
}

/**
 * The signed-in account's work that must not be lost. Changes take turns, and each starts from the
 * device's copy, so that neither a task that has just woken nor a second tab can write over it.
 */
export function durable<State extends object>(
  name: string,
  version: number,
  empty: State,
  afterChange?: (before: State, after: State) => Promise<unknown>,
): Durable<State> {
  const useStore = create<State>(() => empty);
  const encode = (state: State): string => JSON.stringify({ version, state });
  let turn: Promise<unknown> = Promise.resolve();

  async function apply(update: (state: State) => State): Promise<State> {
    const before = (await AsyncStorage.getItem(name)) ?? encode(empty);
    const saved: { version: number; state: State } = JSON.parse(before);
    if (saved.version !== version) throw new Error("A newer version of the app saved this. Update the app.");
    const after = encode(update(saved.state));
    if (after === encode(empty)) await AsyncStorage.removeItem(name);
    else if (after !== before) await AsyncStorage.setItem(name, after);
    if (after !== encode(useStore.getState())) useStore.setState(JSON.parse(after).state, true);
    if (after !== before) await afterChange?.(saved.state, useStore.getState());
    return useStore.getState();
  }

  function change(update: (state: State) => State): Promise<State> {
    const done = turn.then(() => apply(update));
    turn = done.catch(() => undefined);
    return done;
  }

  const read = (): Promise<State> => change((state) => state);
  onSignOut(() => change(() => empty));
  return { useStore, read, change };
}
