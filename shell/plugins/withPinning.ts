import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withInfoPlist,
  XML,
} from 'expo/config-plugins';
import { readPinning } from './releaseSettings.ts';

const resourceName = 'network_security_config';

const withAndroidPins: ConfigPlugin = (config) =>
  withAndroidManifest(config, async (mod) => {
    const { host, pins } = readPinning(process.env);
    await XML.writeXMLAsync({
      path: `${mod.modRequest.platformProjectRoot}/app/src/main/res/xml/${resourceName}.xml`,
      xml: {
        'network-security-config': {
          'base-config': { $: { cleartextTrafficPermitted: 'false' } },
          'domain-config': {
            domain: { $: { includeSubdomains: 'false' }, _: host },
            'pin-set': { pin: pins.map((pin) => ({ $: { digest: 'SHA-256' }, _: pin })) },
          },
        },
      },
    });
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:networkSecurityConfig': `@xml/${resourceName}`,
      'android:usesCleartextTraffic': 'false',
    });
    return mod;
  });

const withIosPins: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const { host, pins } = readPinning(process.env);
    mod.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      NSPinnedDomains: {
        [host]: { NSPinnedLeafIdentities: pins.map((pin) => ({ 'SPKI-SHA256-BASE64': pin })) },
      },
    };
    return mod;
  });

/**
 * Every native project is a release unless it asks not to be, so none goes out unpinned by omission. The settings are
 * read as the project is written, which leaves the web build and the bundler free of them.
 */
const withPinning: ConfigPlugin = (config) =>
  process.env.CONCIERGE_BUILD === 'development' ? config : withIosPins(withAndroidPins(config));

export default withPinning;
