import { registerApp } from '@/navigation/register-app';
import { deviceServices } from '@/services/device/device-services';

registerApp(deviceServices);
