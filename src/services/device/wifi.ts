import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import type { CrashReporter, Wifi } from '../services';
import { loadWifiManager } from './networkLibraries';
import { wifiHold } from './wifiHold';

export function deviceWifi(crashReporter: CrashReporter): Wifi {
  return Platform.OS === 'android' ? androidWifi(crashReporter) : iosWifi;
}

// iOS sends local addresses over Wi-Fi by itself, and lets an app open only its own settings.
const iosWifi: Wifi = {
  holdDuring: (work) => work(),
  openSettings: Linking.openSettings,
};

// With mobile data on, Android passes over a Wi-Fi that has no internet.
function androidWifi(crashReporter: CrashReporter): Wifi {
  async function setBound(isBound: boolean): Promise<void> {
    try {
      await loadWifiManager().forceWifiUsageWithOptions(isBound, { noInternet: true });
    } catch (error) {
      // The work goes on: with mobile data off, the logger is reachable all the same.
      crashReporter.report(error);
    }
  }

  return {
    holdDuring: wifiHold(setBound),
    openSettings: () => Linking.sendIntent('android.settings.WIFI_SETTINGS'),
  };
}
