import '../../global.css';
import '../../polyfills';
import { registerRootComponent } from 'expo';
import { AppRoot } from '@/app/AppRoot';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { createDemoServices } from './createDemoServices';

const services = createDemoServices(createDeviceServices('leeway-demo'));

registerRootComponent(() => <AppRoot services={services} />);
