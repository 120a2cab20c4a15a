import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { createPhoneDevice } from './src/device/index.js';

const device = createPhoneDevice();

registerRootComponent(() => <App device={device} />);
