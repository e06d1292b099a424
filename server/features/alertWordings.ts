import { wordMessageAlert } from './messages/alertWording.ts';
import { wordPackageAlert } from './packages/alertWording.ts';
import { wordBatteryAlert } from './remotes/alertWording.ts';
import { wordRotationAlert } from './vehicles/alertWording.ts';
import { wordVisitorAlert } from './visitors/alertWording.ts';

/**
 * Each type of alert, and the function that words it. Its parameter is what the alert stores. Stored alerts are read
 * for years, so add only optional fields and remove none.
 */
export const alertWordings = {
  message: wordMessageAlert,
  package_arrived: wordPackageAlert,
  plate_rotation: wordRotationAlert,
  remote_battery_low: wordBatteryAlert,
  visitor_registered: wordVisitorAlert,
};
