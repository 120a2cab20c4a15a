import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../App.js';
import { mountPanel } from './panel/Panel.js';
import { standAt, switches } from './panel/switches.js';
import { probe } from './probe.js';
import { createBrowserDevice } from './standins/index.js';

const AFTER_START_MS = 3000;

async function start() {
  const preview = await (await fetch('/preview.json')).json();
  if (!switches.getState().position) standAt(preview.center);
  const device = createBrowserDevice(preview);
  probe.device = device;
  probe.mapOptions = preview.mapOptions;
  registerRootComponent(() => <App device={device} />);
  if (preview.panel !== false) mountPanel(preview);
  // A phone has these readers in its bundle. A browser must fetch them while it is online.
  setTimeout(() => import('../domain/lists/formats/index.js').catch(() => {}), AFTER_START_MS);
}

start();
