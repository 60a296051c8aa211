import type { ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import type { Device } from './src/device';

/** Registers the root component that MainActivity.kt and SceneDelegate.swift start. */
export function registerApp(device: Device, apiUrl: string): void {
  function Root(): ReactNode {
    return <App device={device} apiUrl={apiUrl} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
}
