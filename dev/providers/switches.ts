/** Conditions that the dev panel and tests impose on the provider stand-ins. */
export interface ProviderSwitches {
  isStorm: boolean;
  isProviderDown: boolean;
}

export const DEFAULT_PROVIDER_SWITCHES: ProviderSwitches = {
  isStorm: false,
  isProviderDown: false,
};
