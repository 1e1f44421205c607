import { AppState, type AppStateStatus } from 'react-native';

type AppStateListener = (status: AppStateStatus) => void;

const changeListeners = new Set<AppStateListener>();

/** React Native's Jest mock of AppState discards its listeners and has no `currentState`. */
export function installAppStateMock() {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((eventType, listener) => {
    if (eventType === 'change') {
      changeListeners.add(listener);
    }
    return { remove: () => changeListeners.delete(listener) };
  });
}

export function emitAppState(status: AppStateStatus) {
  AppState.currentState = status;
  for (const listener of [...changeListeners]) {
    listener(status);
  }
}
