import type { ReactNode } from 'react';
import type { ProviderSwitches } from '../../providers/switches';
import { updateDeviceState } from '../deviceState';
import type { DeviceState } from '../deviceState';

const PROVIDER_SWITCHES = [
  ['isStorm', 'Storm'],
  ['isProviderDown', 'Provider down'],
] as const;
const DEVICE_SWITCHES = [
  ['isOffline', 'Offline'],
  ['isLocationDenied', 'Location denied'],
  ['isCameraDenied', 'Camera and photos denied'],
  ['isNotificationDenied', 'Notifications denied'],
] as const;
const PURCHASE_OUTCOMES = ['purchased', 'cancelled', 'pending', 'failed'] as const;

interface SwitchesProps {
  device: DeviceState;
  providers: ProviderSwitches;
  onChangeProviders(patch: Partial<ProviderSwitches>): void;
}

export function Switches({ device, providers, onChangeProviders }: SwitchesProps): ReactNode {
  return (
    <>
      {PROVIDER_SWITCHES.map(([name, label]) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={providers[name]}
            onChange={event => onChangeProviders({ [name]: event.target.checked })}
          />
          {label}
        </label>
      ))}
      {DEVICE_SWITCHES.map(([name, label]) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={device[name]}
            onChange={event => updateDeviceState({ [name]: event.target.checked })}
          />
          {label}
        </label>
      ))}
      <label>
        Next purchase
        <select
          value={device.purchaseOutcome}
          onChange={event =>
            updateDeviceState({ purchaseOutcome: PURCHASE_OUTCOMES[event.target.selectedIndex] })
          }
        >
          {PURCHASE_OUTCOMES.map(outcome => (
            <option key={outcome}>{outcome}</option>
          ))}
        </select>
      </label>
    </>
  );
}
