/** Observable state, in the shape that `useSyncExternalStore` reads. */
export interface ReadonlyStore<State> {
  getState(): State;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (state: State) => void): () => void;
}

export interface Store<State> extends ReadonlyStore<State> {
  /** Notifies the listeners unless `nextState` is the current state. */
  setState(nextState: State): void;
}

export function createStore<State>(initialState: State): Store<State> {
  let state = initialState;
  const listeners = new Set<(state: State) => void>();
  return {
    getState: () => state,
    setState(nextState) {
      if (nextState === state) return;
      state = nextState;
      for (const listener of listeners) listener(state);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
