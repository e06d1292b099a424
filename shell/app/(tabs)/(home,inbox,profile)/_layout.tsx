import { CrashScreen } from '../../../parts/deadEnds';
import { anchors, TabStack } from '../../../parts/tabStack';

// An anchor lies under any screen opened by a link or a reload, so there is always a way back.
export const unstable_settings = { ...anchors, screenErrorBoundary: CrashScreen };

export default TabStack;
