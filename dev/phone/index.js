import { API_URL } from '@env';
import { registerApp } from '../../mobile/registerApp';
import { createNativeDevice } from '../../mobile/src/device/native';
import { createLocalBilling } from '../billing/localBilling';

const device = createNativeDevice(API_URL);

registerApp({ ...device, billing: createLocalBilling(device.storage) }, API_URL);
