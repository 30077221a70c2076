import { registerApp } from '@/app/registerApp';
import { createDeviceServices } from '@/services/deviceServices';

registerApp(createDeviceServices());
