import {useEffect, useState} from 'react';
import {
  getSwitch,
  setSwitch,
  subscribeToWindowEvents,
  SWITCHES,
} from './switches.js';

const StandInPanel = () => {
  const [interstitialCount, setInterstitialCount] = useState(0);
  useEffect(
    () =>
      subscribeToWindowEvents(['interstitial'], () =>
        setInterstitialCount(count => count + 1),
      ),
    [],
  );

  return (
    <>
      <h2>Stand-ins</h2>
      <p>Memory and absent billing apply after a reload.</p>
      {Object.entries(SWITCHES).map(([name, {label, values}]) => (
        <label key={name}>
          {label}
          <select
            defaultValue={getSwitch(name)}
            onChange={event => setSwitch(name, event.target.value)}>
            {values.map(value => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
      <button
        onClick={() => window.dispatchEvent(new Event('audiointerruption'))}>
        Simulate a phone call
      </button>
      <p>Interstitials shown: {interstitialCount}</p>
    </>
  );
};

export default StandInPanel;
