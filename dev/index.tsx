import { Platform } from 'react-native';

import { registerApp } from '@/navigation/register-app';
import { deviceServices } from '@/services/device/device-services';

import { browserServices } from './browser-services';
import { createDevServices } from './dev-services';
import { parseFakeOptions } from './fake-options';

const environmentQuery = process.env.EXPO_PUBLIC_FAKES ?? '';

if (Platform.OS === 'web') {
  const options = parseFakeOptions(window.location.search || environmentQuery);
  registerApp(createDevServices(browserServices, options));
} else {
  const options = parseFakeOptions(environmentQuery);
  if (options.failReads || options.failWrites) {
    throw new Error('EXPO_PUBLIC_FAKES: failReads and failWrites work only in the browser.');
  }
  registerApp(createDevServices(deviceServices, options));
}
