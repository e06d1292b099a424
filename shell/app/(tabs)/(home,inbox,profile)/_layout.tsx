import { CrashScreen } from '../../../parts/deadEnds';

export { TabStack as default } from '../../../parts/tabStack';

// An anchor lies under any screen opened by a link or a reload, so there is always a way back.
export const unstable_settings = {
  home: { anchor: 'index' },
  inbox: { anchor: 'inbox' },
  profile: { anchor: 'profile' },
  screenErrorBoundary: CrashScreen,
};
