import { useState } from 'react';
import { createRoot } from 'react-dom/client';
import { useStore } from 'zustand';
import { MB } from '../../domain/units.js';
import { DriveControls } from './DriveControls.js';
import { Logins } from './Logins.js';
import './panel.css';
import { AMPLE_BYTES, standAt, switches } from './switches.js';
import { TestAlarm } from './TestAlarm.js';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const SWITCHES = [
  { name: 'airplane', label: 'Airplane mode', options: { Off: false, On: true } },
  {
    name: 'signal',
    label: 'Weak signal',
    options: { Off: 'good', '100 kbit/s': 'slow', 'With drops': 'dropping' },
  },
  {
    name: 'location',
    label: 'Location',
    options: { Granted: 'granted', Approximate: 'approximate', Denied: 'denied' },
  },
  {
    name: 'biometrics',
    label: 'Biometrics',
    options: { Match: 'ok', 'No match': 'failed', 'Not set up': 'unavailable' },
  },
  {
    name: 'freeBytes',
    label: 'Free storage',
    options: { '64 GB': AMPLE_BYTES, '1 MB': MB, None: 0 },
  },
  {
    name: 'clockOffsetMs',
    label: 'Clock',
    options: {
      '−2 d': -2 * DAY_MS,
      Now: 0,
      '+61 min': 61 * MINUTE_MS,
      '+3 h': 180 * MINUTE_MS,
      '+31 d': 31 * DAY_MS,
    },
  },
];

function Switch({ name, label, options }) {
  const current = useStore(switches, (state) => state[name]);
  return (
    <fieldset>
      <legend>{label}</legend>
      {Object.entries(options).map(([text, value]) => (
        <button
          key={text}
          aria-pressed={value === current}
          onClick={() => switches.setState({ [name]: value })}
        >
          {text}
        </button>
      ))}
    </fieldset>
  );
}

function Panel({ preview }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <div className="controls" hidden={!open}>
        <Logins logins={preview.logins} />
        {SWITCHES.map((each) => (
          <Switch key={each.name} {...each} />
        ))}
        <fieldset>
          <legend>Position</legend>
          <button onClick={() => standAt(preview.center)}>Back to the town center</button>
        </fieldset>
        <DriveControls />
        {preview.alarmKey && <TestAlarm preview={preview} />}
      </div>
      <button className="tab" aria-expanded={open} onClick={() => setOpen(!open)}>
        Demo panel
      </button>
    </>
  );
}

/** The panel has a root of its own, so that the app knows nothing of it. */
export function mountPanel(preview) {
  const host = Object.assign(document.createElement('aside'), { id: 'demo-panel' });
  document.body.append(host);
  createRoot(host).render(<Panel preview={preview} />);
}
