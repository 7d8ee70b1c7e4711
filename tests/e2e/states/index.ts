import { BIKE_STATES } from './bike';
import { CONNECTION_STATES } from './connection';
import { EFFECTS_STATES, FAVOURITES_STATES, PREVIEW_STATES } from './effects';
import { APP_STATES, LIVE_STATES } from './live';
import { SETTINGS_STATES } from './settings';

const STATES_BY_SCREEN = {
  connection: CONNECTION_STATES,
  preview: PREVIEW_STATES,
  effects: EFFECTS_STATES,
  favourites: FAVOURITES_STATES,
  bike: BIKE_STATES,
  live: LIVE_STATES,
  settings: SETTINGS_STATES,
  app: APP_STATES,
};

/** Every state of every screen. */
export const SCREEN_STATES = Object.entries(STATES_BY_SCREEN).flatMap(([screen, states]) =>
  states.map((state) => ({ ...state, name: `${screen}-${state.name}` })),
);
