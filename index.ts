import './global.css';
import './polyfills';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { AppRoot } from '@/app/AppRoot';
import { createDeviceServices } from '@/services/device/createDeviceServices';

const services = createDeviceServices('leeway');

registerRootComponent(() => createElement(AppRoot, { services }));
