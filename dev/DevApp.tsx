import { useEffect, useState } from 'react';
import { AppState, View } from 'react-native';
import { App } from '~/App';
import type { Devices } from '~/devices/devices';
import { createStorage } from '~/devices/storage';
import type { FakeDevices } from './fakes/fake-devices';
import { ControlPanel } from './panel/ControlPanel';
import { createScenarioDevices, SCENARIOS, type ScenarioName } from './scenarios';

declare global {
  /** For the browser console and the end-to-end tests. */
  var fakes: FakeDevices | undefined;
}

/** In a browser: `?scenario=ledlink` picks a scenario, and `&panel=off` hides the control panel. */
const PARAMETERS = new URLSearchParams(globalThis.location?.search);

type Launch = { id: number; scenarioName: ScenarioName | null; fakes: FakeDevices; devices: Devices };

/** With no scenario, records go to the real storage and survive a reload. */
function createLaunch(id: number, scenarioName: ScenarioName | null): Launch {
  const fakes = createScenarioDevices(scenarioName ?? 'json');
  return { id, scenarioName, fakes, devices: scenarioName ? fakes : { ...fakes, storage: createStorage() } };
}

function readScenarioName(): ScenarioName | null {
  const name = PARAMETERS.get('scenario');
  if (name === null || name in SCENARIOS) return name as ScenarioName | null;
  throw new Error(`scenario=${name} is not one of ${Object.keys(SCENARIOS).join(', ')}`);
}

export function DevApp() {
  const [{ id, scenarioName, fakes, devices }, setLaunch] = useState(() =>
    createLaunch(0, readScenarioName()),
  );

  useEffect(() => {
    globalThis.fakes = fakes;
    const subscription = AppState.addEventListener('change', (status) =>
      fakes.system.setAppState(status === 'active' ? 'active' : 'background'),
    );
    return () => {
      subscription.remove();
      fakes.location.stopReplay();
    };
  }, [fakes]);

  return (
    <View style={{ flex: 1 }}>
      <App key={id} devices={devices} />
      {PARAMETERS.get('panel') !== 'off' && (
        <ControlPanel
          fakes={fakes}
          scenarioName={scenarioName}
          onLaunch={(name) => setLaunch(createLaunch(id + 1, name))}
        />
      )}
    </View>
  );
}
