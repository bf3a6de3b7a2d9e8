import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { startCrashReports } from './src/services/device/bugsnag';
import { deviceServices } from './src/services/device/deviceServices';
import { releaseApiUrl } from './src/services/device/releaseApiUrl';

const services = deviceServices({
  crashReporter: startCrashReports(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
  apiUrl: releaseApiUrl(process.env.EXPO_PUBLIC_API_URL),
});

registerRootComponent(() => createElement(App, { services }));
