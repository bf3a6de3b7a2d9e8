import type { ConfigPlugin } from 'expo/config-plugins';

/** Stops a release from being built without a server that it may talk to. */
const withHttpsServer: ConfigPlugin = (config) => {
  const isRelease = process.env.NODE_ENV === 'production';
  if (isRelease && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error('Set EXPO_PUBLIC_API_URL to the server’s https:// address. See .env.example.');
  }
  return config;
};

export default withHttpsServer;
