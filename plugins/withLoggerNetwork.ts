import { withBuildProperties } from 'expo-build-properties';
import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** A logger is its own access point, so its address is in one of these. */
const PRIVATE_RANGES = ['10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16'];

/** Lets the app speak plain HTTP to a logger on its own Wi-Fi. */
const withLoggerNetwork: ConfigPlugin = (config) => {
  const withIos = withInfoPlist(config, (mod) => {
    mod.modResults.NSLocalNetworkUsageDescription =
      'Kerbline connects to your data logger over its Wi-Fi to import sessions.';
    mod.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      // From iOS 17, a bare IP address needs an exception of its own.
      NSExceptionDomains: Object.fromEntries(
        PRIVATE_RANGES.map((range) => [range, { NSExceptionAllowsInsecureHTTPLoads: true }]),
      ),
    };
    return mod;
  });
  // Android can't allow a range of addresses, only all of them.
  return withBuildProperties(withIos, { android: { usesCleartextTraffic: true } });
};

export default withLoggerNetwork;
