import { backgroundCheck } from '@concierge/device';
import { restoreSignIn } from '@concierge/state';
import { announce } from './push/announce';
import { checkForAlerts } from './push/newAlerts';

// The app's entry point imports this file, because the system runs the check without drawing a screen.
backgroundCheck.define(async () => {
  await restoreSignIn();
  await checkForAlerts(announce);
});
