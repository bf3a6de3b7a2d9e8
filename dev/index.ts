import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '../App';
import { deviceServices } from '../src/services/device/deviceServices';
import { DEV_PORTS } from './ports';
import { browserServices } from './standIns/browser/browserServices';

const isPreview = Platform.OS === 'web';

// The computer that serves this bundle also runs the API and the stand-in loggers.
const host = isPreview ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];

const settings = {
  apiUrl: `http://${host}:${DEV_PORTS.api}`,
  defaultLoggerAddresses: {
    http: `${host}:${DEV_PORTS.httpLogger}`,
    mychron: `${host}:${DEV_PORTS.myChron}`,
  },
  crashReporter: { setUserId: () => undefined, report: (error: unknown) => console.error(error) },
};

const services = isPreview ? browserServices(settings) : deviceServices(settings);

registerRootComponent(() => createElement(App, { services }));
