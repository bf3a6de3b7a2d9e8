import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../services';

// NetInfo would poll a Google address, and only our own calls can tell whether the server is there.
// Configuring drops every listener, so it happens on import, before anything subscribes.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  // Null means not known yet, which is worth a try.
  subscribe: (onChange) =>
    NetInfo.addEventListener(({ isConnected }) => onChange(isConnected ?? true)),
};
