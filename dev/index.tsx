import { Platform } from 'react-native';

import { registerApp } from '@/navigation/register-app';
import { deviceServices } from '@/services/device/device-services';

import { browserServices } from './browser-services';

registerApp(Platform.OS === 'web' ? browserServices : deviceServices);
