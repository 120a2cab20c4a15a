import { useState } from 'react';
import { destination } from '../../domain/geo.js';

/** Plays the dispatch centre, which airplane mode does not cut off. */
export function TestAlarm({ preview: { backendUrl, alarmKey, center } }) {
  const [outcome, setOutcome] = useState('');

  async function send(more) {
    const alarm = {
      externalId: crypto.randomUUID(),
      title: 'Smoke from a roof',
      keyword: 'Fire 2',
      message: '2 persons missing. The caller waits at the gate.',
      ...more,
      ...destination(center, 400 + Math.random() * 800, Math.random() * 360),
    };
    try {
      const response = await fetch(`${backendUrl}/alarms`, {
        method: 'POST',
        headers: { Authorization: `Bearer ${alarmKey}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(alarm),
      });
      setOutcome(response.ok ? 'Sent' : (await response.json()).error.message);
    } catch {
      setOutcome('The backend does not answer');
    }
  }

  return (
    <fieldset>
      <legend>Dispatch</legend>
      <button onClick={() => send()}>Send a test alarm</button>
      <button onClick={() => send({ drill: true })}>Send a drill</button>
      <output>{outcome}</output>
    </fieldset>
  );
}
