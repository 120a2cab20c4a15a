import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { createPhoneDevice } from './src/device/index.js';
import { useFreshModules } from './src/device/useFreshModules.js';

const device = createPhoneDevice();

function Root() {
  useFreshModules();
  return <App device={device} />;
}

registerRootComponent(Root);
