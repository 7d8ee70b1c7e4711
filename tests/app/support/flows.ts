import { chooseOptions, fillField, openTab, pressButtons } from './actions';
import { advanceTime } from './time';

/** Leaves the favourite's sheet open if `name` is refused. */
export async function saveFavourite(name: string): Promise<void> {
  await pressButtons('Save as favourite');
  await fillField('Name', name);
  await pressButtons('Save');
}

export async function runLayoutAction(layoutName: string, action: string): Promise<void> {
  await openTab('Settings');
  await pressButtons(layoutName, action);
}

export async function startNewLayout(source: string): Promise<void> {
  await openTab('Settings');
  await pressButtons('New layout', source);
}

/** For the zone whose form is open. */
export async function fillZoneRange(start: number, count: number): Promise<void> {
  await fillField('Start index', String(start));
  await fillField('LED count', String(count));
}

export async function startTestPattern(name: string): Promise<void> {
  await openTab('Settings');
  await pressButtons(name);
}

/** For a microphone permission that has not been asked for yet. */
export async function startMusic(): Promise<void> {
  await openTab('Live');
  await pressButtons('Continue');
  await advanceTime(1000);
}

export const STRAP_NAME = 'Polar H10 8C4F2A1B';
export const WATCH_NAME = 'Forerunner 265';

export async function findSensors(): Promise<void> {
  await openTab('Live');
  await chooseOptions('Heartbeat');
  await pressButtons('Find sensor');
  await advanceTime(1000);
}

/** Resolves after the sensor's first measurement. */
export async function startHeartbeat(sensorName: string): Promise<void> {
  await findSensors();
  await pressButtons(sensorName);
  await advanceTime(1500);
}
