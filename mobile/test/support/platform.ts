import { Platform } from 'react-native';

export const PLATFORMS = ['android', 'ios'] as const;

/** The preset loads React Native's iOS modules; the adapters branch on these two properties. */
export function setPlatform(platform: (typeof PLATFORMS)[number], version = 36) {
  Object.defineProperties(Platform, {
    OS: { value: platform, configurable: true },
    Version: { value: version, configurable: true },
  });
}
