import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { nativeDeviceServices } from './src/services/native/nativeDeviceServices';

registerRootComponent(() => createElement(App, { deviceServices: nativeDeviceServices }));
