import { describe, expect, it } from 'vitest';
import {
  createWiring,
  createZone,
  findIndices,
  getChannels,
  getLevel,
  listTimes,
  OFF,
  renderColors,
} from './frames';

const LONG_SLEEVE = createWiring(createZone('leftSleeve', 0, 1500));

function getFraction(colors: readonly string[], color: string): number {
  return findIndices(colors, color).length / colors.length;
}

describe('fill', () => {
  it('covers the run with one color', () => {
    expect(new Set(renderColors('basic.solid', 0))).toEqual(new Set(['#00FF88']));
  });

  it('covers only its range', () => {
    const colors = renderColors('game.walled-corridor', 500);
    expect([colors[14], colors[15], colors[44], colors[45]]).toEqual(['#646496', OFF, OFF, '#646496']);
  });

  it('blends from the hem color to the cuff color', () => {
    const colors = renderColors('game.tail-flame', 500);
    expect([0, 15, 45, 59].map((ledIndex) => getLevel(colors[ledIndex]))).toEqual([100, 124, 174, 197]);
  });
});

describe('blocks', () => {
  it('repeats its colors at their lengths', () => {
    expect(renderColors('console.game-gear', 0).slice(0, 6)).toEqual([
      '#C80000',
      '#C80000',
      OFF,
      OFF,
      OFF,
      '#C80000',
    ]);
  });

  it('moves toward the hem at a negative velocity, across the shoulder', () => {
    expect(renderColors('console.nes', 300).slice(0, -3)).toEqual(renderColors('console.nes', 0).slice(3));
  });

  it('starts again after restartMs', () => {
    expect(renderColors('console.snes', 1200)).toEqual(renderColors('console.snes', 200));
  });

  it('shows the layers beneath through a null color', () => {
    expect(findIndices(renderColors('console.jaguar', 0), '#640000').slice(0, 3)).toEqual([5, 10, 15]);
  });
});

describe('gradient', () => {
  it('stretches a wavelength in parts over zones of any length', () => {
    const colors = renderColors('theme.rainbow', 0, createWiring(createZone('leftSleeve', 0, 5)));
    const denseColors = renderColors('theme.rainbow', 0, createWiring(createZone('leftSleeve', 0, 9)));
    expect(denseColors.filter((_, ledIndex) => ledIndex % 2 === 0)).toEqual(colors);
  });

  it('repeats after wavelength / velocity', () => {
    expect(renderColors('theme.rainbow', 4500)).toEqual(renderColors('theme.rainbow', 500));
  });

  it('sways toward the hem and then the cuff', () => {
    const getSecondCrestIndex = (timeMs: number) => {
      const levels = renderColors('console.ps2', timeMs).slice(10, 30).map(getLevel);
      return 10 + levels.indexOf(Math.max(...levels));
    };
    expect([0, 167, 500].map(getSecondCrestIndex)).toEqual([21, 18, 24]);
  });
});

describe('cycle', () => {
  it('passes from the first color to the second in half a period', () => {
    expect(renderColors('live.music', 0)[0]).toBe('#0C0019');
    expect(getLevel(renderColors('live.music', 1550)[0])).toBeGreaterThanOrEqual(0x58);
  });
});

describe('shade', () => {
  it('dims the run toward its ends', () => {
    const levels = renderColors('game.color-vortex', 100).map(getLevel);
    expect(levels[1]).toBeLessThan(levels[28] / 3);
  });
});

describe('swell', () => {
  it('varies the level between minLevel and full', () => {
    const levels = listTimes(100, 39.3).map((timeMs) => getLevel(renderColors('basic.breathe', timeMs)[0]));
    expect([Math.min(...levels), Math.max(...levels)]).toEqual([30, 255]);
  });
});

describe('sparkle', () => {
  it('lights its fraction of the LEDs', () => {
    expect(getFraction(renderColors('holiday.halloween', 1000, LONG_SLEEVE), '#6600CC')).toBeCloseTo(0.3, 1);
  });

  it('chooses other LEDs in the next cycle', () => {
    const getIndices = (timeMs: number) =>
      findIndices(renderColors('console.gamecube', timeMs, LONG_SLEEVE), '#FFFFFF');
    expect(getIndices(129)).toEqual(getIndices(0));
    expect(getIndices(130)).not.toEqual(getIndices(0));
  });

  it('rises from nothing to full level in a soft cycle', () => {
    expect(new Set(renderColors('basic.sparkle', 0))).toEqual(new Set(['#004C28']));
    expect(new Set(renderColors('basic.sparkle', 357))).toEqual(new Set(['#004C28', '#A3EFCB']));
  });

  it('stays within its bands', () => {
    const positions = findIndices(renderColors('theme.ocean', 0, LONG_SLEEVE), '#C0F0FF').map(
      (index) => 1 + index / 1499,
    );
    expect(Math.min(...positions)).toBeCloseTo(1.32, 1);
    expect(Math.max(...positions)).toBeCloseTo(1.48, 1);
  });
});

describe('flicker', () => {
  it('gives the LEDs of a group one color, and the groups different ones', () => {
    const colors = renderColors('holiday.halloween', 1000, LONG_SLEEVE);
    expect(colors).toEqual(colors.map((_, ledIndex) => colors[ledIndex - (ledIndex % 3)]));
    expect(new Set(colors).size).toBeGreaterThan(50);
  });
});

describe('fire', () => {
  it('is dark red at the shoulder and orange or yellow at both ends', () => {
    const greens = renderColors('theme.fire', 0).map((color) => getChannels(color)[1]);
    expect(greens[30]).toBe(0);
    expect(Math.min(greens[0], greens[59])).toBeGreaterThan(80);
  });
});

describe('visibility', () => {
  it('draws a blinking layer only during its on time', () => {
    const colors = [0, 79, 80, 160, 240, 1000].map((timeMs) => renderColors('bike.flash', timeMs)[0]);
    expect(colors).toEqual(['#FFFFFF', '#FFFFFF', '#303030', '#FFFFFF', '#303030', '#FFFFFF']);
  });

  it('draws a layer with a probability in that fraction of its periods', () => {
    const wiring = createWiring(createZone('leftFront', 0, 1));
    const colors = listTimes(4000, 75).map((timeMs) => renderColors('holiday.halloween', timeMs, wiring)[0]);
    expect(getFraction(colors, '#FFFFFF')).toBeCloseTo(0.009, 2);
  });

  it('draws a layer only on its parts, so that the back of a cyclist is not white', () => {
    const wiring = createWiring(
      createZone('leftFront', 0, 1),
      createZone('leftSleeve', 1, 1),
      createZone('back', 2, 1),
    );
    expect(renderColors('bike.flash', 0, wiring)).toEqual(['#FFFFFF', '#FFA000', '#FFA000']);
  });

  it('draws a layer only on its side', () => {
    const wiring = createWiring(createZone('leftSleeve', 0, 30), createZone('rightSleeve', 30, 30));
    const colors = renderColors('holiday.candy-cane', 0, wiring);
    expect(colors.slice(30)).not.toEqual(colors.slice(0, 30));
  });
});
