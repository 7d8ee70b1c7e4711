import {
  chooseOption,
  defineState,
  fillField,
  openTab,
  pressButtons,
  pressSwitch,
  scrollToText,
  waitForConnection,
  waitForText,
} from '../support/steps';

export const PREVIEW_STATES = [
  defineState('sample-jacket', 'json', waitForConnection()),
  defineState('own-layout', 'owner', chooseOption('Themes'), chooseOption('Rainbow'), waitForConnection()),
  defineState('no-layout', 'no-layout', waitForText('No layout')),
  defineState('dark-zones', 'dark-zones', chooseOption('Basic'), pressButtons('Red'), waitForConnection()),
  defineState('rear-view', 'rear-view', waitForConnection()),
  defineState('power-off', 'json', pressSwitch('Lights'), waitForText('Lights off')),
  defineState('1500-leds', '1500-leds', waitForConnection()),
];

export const EFFECTS_STATES = [
  defineState('arcade', 'owner', waitForConnection()),
  defineState(
    'arcade-scrolled',
    'owner',
    pressButtons('Jump to a letter', 'Consoles, N'),
    waitForText('Neo Geo Pocket'),
  ),
  defineState('arcade-jump', 'owner', pressButtons('Jump to a letter'), waitForText('Jump to')),
  defineState('searching', 'owner', fillField('Search', 'pacman'), chooseOption('Yellow Dot Eater')),
  defineState('no-match', 'owner', fillField('Search', 'zzz'), waitForText('No effects match')),
  defineState('themes', 'json', chooseOption('Cyberpunk'), waitForConnection()),
  defineState('holidays', 'json', chooseOption('Holidays'), chooseOption('Candy Cane')),
  defineState('basic', 'json', chooseOption('Basic'), chooseOption('Comet')),
  defineState('basic-sliders', 'json', chooseOption('Basic'), chooseOption('Sparkle'), scrollToText('Speed')),
  defineState(
    'invalid-hex',
    'json',
    chooseOption('Basic'),
    fillField('Hex colour', '#00FG'),
    scrollToText('hex digits'),
  ),
  defineState('brightness-and-speed', 'json', pressButtons('Brightness and speed'), waitForText('Normal')),
  defineState('save-favourite', 'json', pressButtons('Save as favourite'), waitForText('Name')),
];

const openFavourites = openTab('Favourites');
const swipeFavourite = pressButtons('Rename or delete Main stage');

export const FAVOURITES_STATES = [
  defineState('empty', 'json', openFavourites, waitForText('No favourites yet')),
  defineState('list', 'owner', openFavourites, chooseOption('Green comet')),
  defineState('swiped', 'owner', openFavourites, swipeFavourite, waitForText('Delete')),
  defineState(
    'rename',
    'owner',
    openFavourites,
    swipeFavourite,
    pressButtons('Rename$'),
    fillField('Name', ' '),
    waitForText('Enter a name'),
  ),
  defineState('undo', 'owner', openFavourites, swipeFavourite, pressButtons('Delete'), waitForText('Undo')),
  defineState('playlist-options', 'owner', openFavourites, pressButtons('Play'), waitForText('Change every')),
  defineState(
    'playlist-running',
    'owner',
    openFavourites,
    pressButtons('Play', 'Start playing'),
    waitForText('In order, every'),
  ),
];
