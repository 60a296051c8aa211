import { API_URL } from '@env';
import { registerApp } from './registerApp';
import { createNativeDevice } from './src/device/native';

registerApp(createNativeDevice(API_URL), API_URL);
