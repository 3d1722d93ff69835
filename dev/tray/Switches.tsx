import { useStore } from 'zustand';

import { PHONE_BOOK } from '../devices/phone-book';
import { Section } from './Section';
import { setSwitch, SWITCH_LABELS, trayStore, type Switch } from './store';

export function Switches() {
  const { switches, nextContact } = useStore(trayStore);
  return (
    <Section title="Switches">
      {(Object.keys(SWITCH_LABELS) as Switch[]).map((name) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={switches[name] ?? false}
            onChange={(event) => setSwitch(name, event.target.checked)}
          />
          {SWITCH_LABELS[name]}
        </label>
      ))}
      <label>
        Next contact
        <select
          value={nextContact}
          onChange={(event) => trayStore.setState({ nextContact: Number(event.target.value) })}
        >
          {PHONE_BOOK.map(({ name, numbers }, index) => (
            <option key={name} value={index}>
              {name} ({numbers.length})
            </option>
          ))}
          <option value={-1}>Cancel the picker</option>
        </select>
      </label>
    </Section>
  );
}
