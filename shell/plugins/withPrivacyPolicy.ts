import { type ConfigPlugin, withAndroidManifest, withInfoPlist } from 'expo/config-plugins';
import { checkPrivacyUrl } from './releaseSettings.ts';

function check<Mod>(mod: Mod): Mod {
  checkPrivacyUrl(process.env);
  return mod;
}

/** Stops a release's native project from being written without a privacy policy. It changes nothing in it. */
const withPrivacyPolicy: ConfigPlugin = (config) =>
  process.env.CONCIERGE_BUILD === 'development'
    ? config
    : withInfoPlist(withAndroidManifest(config, check), check);

export default withPrivacyPolicy;
