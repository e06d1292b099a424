import { AppState, type AppStateStatus } from 'react-native';

const onEntering = (wanted: AppStateStatus) => (listener: () => void) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === wanted) listener();
  });
  return () => subscription.remove();
};

/** Calls back each time that the app returns to the screen. Returns how to stop. */
export const onForeground = onEntering('active');

/** The same for leaving the screen, after which Android runs no timers and iOS soon runs nothing. */
export const onBackground = onEntering('background');
