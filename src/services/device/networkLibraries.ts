/* eslint-disable @typescript-eslint/no-require-imports */
import { NativeModules } from 'react-native';
import type TcpSockets from 'react-native-tcp-socket';
import type UdpSockets from 'react-native-udp';
import type WifiManager from 'react-native-wifi-reborn';
import { Failure } from '../../lib/errors';

// These libraries predate React Native's New Architecture and reach for their native halves on
// import. They load on first use, so that a fault in one can't stop the app from starting.

export function loadTcp(): typeof TcpSockets {
  expectNativeSockets('TcpSockets');
  return require('react-native-tcp-socket');
}

export function loadUdp(): typeof UdpSockets {
  expectNativeSockets('UdpSockets');
  return require('react-native-udp');
}

export function loadWifiManager(): typeof WifiManager {
  return require('react-native-wifi-reborn').default;
}

/** An error inside a `require` is fatal in Metro's runtime, so its known cause is ruled out first. */
function expectNativeSockets(moduleName: string): void {
  if (NativeModules[moduleName]) return;
  throw new Failure(
    'logger',
    'This phone can’t connect to a MyChron. Save the run with AiM’s app, then use “Import from files”.',
  );
}
