import { describe, expect, it } from 'vitest';
import {
  createWiring,
  createZone,
  findBrightestIndex,
  findIndices,
  getChannels,
  getLevel,
  listTimes,
  OFF,
  renderColors,
} from './frames';

function locateColor(effectId: string, timeMs: number, color: string): number[] {
  return findIndices(renderColors(effectId, timeMs), color);
}

describe('sprite', () => {
  it('moves at its velocity from the front onto the sleeve', () => {
    expect([0, 1000, 8000].map((timeMs) => locateColor('game.tunnel-digger', timeMs, '#0096FF'))).toEqual([
      [1],
      [6],
      [41],
    ]);
  });

  it('wraps from the cuff to the hem', () => {
    expect(locateColor('game.tunnel-digger', 11_800, '#0096FF')).toEqual([0]);
  });

  it('wraps within its range', () => {
    expect(locateColor('game.alley-duo', 6200, '#0000FF')).toEqual([1]);
  });

  it('is absent while it overruns the cuff', () => {
    expect(locateColor('game.falling-toppings', 2480, '#FFA500')).toEqual([]);
  });

  it('reverses at the cuff when it bounces', () => {
    const positions = [1000, 1400].map((timeMs) => locateColor('game.paddle-and-ball', timeMs, '#FFFFFF'));
    expect(positions).toEqual([[55], [53]]);
  });

  it('spaces its copies evenly', () => {
    expect(locateColor('game.forest-march', 2000, '#C80000')).toEqual([10, 30, 50]);
  });

  it('spaces its colors', () => {
    expect(locateColor('game.pulse-beam', 100, '#C80000')).toEqual([30, 38, 46]);
  });

  it('covers a tenth of the run in a tenth of lapMs', () => {
    expect(locateColor('console.pc-engine-cd', 100, '#FF8C00')).toEqual([6, 36]);
  });

  it('shows the next frame after frameMs', () => {
    const colors = [0, 2000, 4000].map((timeMs) => renderColors('game.fireball-duel', timeMs)[40]);
    expect(colors).toEqual(['#FF0000', '#0000FF', '#009600']);
  });

  it('shows the next frame on the next lap without frameMs', () => {
    expect(renderColors('console.atari-5200', 0)).toContain('#DCDCDC');
    expect(renderColors('console.atari-5200', 1000)).toContain('#DC9200');
  });
});

describe('hop', () => {
  it('shows one step further in each period, and not in between', () => {
    const positions = [0, 200, 480, 960].map((timeMs) => locateColor('game.three-planes', timeMs, '#FFFFFF'));
    expect(positions).toEqual([[0], [], [6], [12]]);
  });

  it('shows at varying positions when its step is random', () => {
    const positions = listTimes(20, 500).flatMap((timeMs) =>
      locateColor('game.monster-skyline', timeMs, '#FF6400'),
    );
    expect(new Set(positions).size).toBeGreaterThan(10);
  });
});

describe('wipe', () => {
  it('covers the LEDs behind its edge', () => {
    expect(locateColor('game.yellow-dot-eater', 800, '#646464')).toEqual([42, 45, 48, 51, 54, 57]);
  });

  it('uncovers them when its lap restarts', () => {
    expect(locateColor('game.yellow-dot-eater', 1240, '#646464')).toHaveLength(19);
  });

  it('covers from the cuff end when it bounces', () => {
    expect(locateColor('game.paddle-and-ball', 1300, '#FF0000')).toEqual([0, 4, 8, 12, 16]);
    expect(locateColor('game.paddle-and-ball', 3120, '#FF0000')).toEqual([0, 4, 8]);
  });
});

describe('comet', () => {
  it('has a tail that fades behind its leading LED, and nothing ahead', () => {
    const colors = renderColors('basic.comet', 600);
    expect(findBrightestIndex(colors)).toBe(27);
    expect(getLevel(colors[20])).toBeLessThan(getLevel(colors[27]) / 2);
    expect(new Set(colors.slice(28))).toEqual(new Set([OFF]));
  });

  it('moves toward the hem at a negative velocity', () => {
    const findReddestIndex = (timeMs: number) => {
      const rednesses = renderColors('theme.light-cycle', timeMs)
        .map(getChannels)
        .map(([red, , blue]) => red - blue);
      return rednesses.indexOf(Math.max(...rednesses));
    };
    expect(findReddestIndex(1000)).toBeLessThan(findReddestIndex(500));
  });
});

describe('swing', () => {
  it('reaches the cuff and then the hem', () => {
    expect([785, 2355].map((timeMs) => findBrightestIndex(renderColors('theme.scanner', timeMs)))).toEqual([
      59, 0,
    ]);
  });
});

describe('rain', () => {
  it.each(['leftFront', 'leftSleeve'] as const)('falls away from the shoulder on the %s', (part) => {
    const wiring = createWiring(createZone(part, 0, 10));
    const positions = listTimes(140, 40).flatMap((timeMs) =>
      findIndices(renderColors('holiday.winter', timeMs, wiring), '#FFFFFF'),
    );
    const steps = positions.slice(1).map((position, index) => position - positions[index]);
    const restartStep = -9;
    expect(new Set(steps.filter((step) => step !== restartStep))).toEqual(new Set([0, 1]));
  });
});

describe('fireworks', () => {
  const wiring = createWiring(createZone('leftSleeve', 0, 40), createZone('rightSleeve', 40, 40));
  const stripeColors = ['#8C0000', '#727272', '#00118C'];

  it('bursts on each side separately', () => {
    const sideStates = listTimes(100, 300).map((timeMs) => {
      const isBurst = renderColors('holiday.july-4th', timeMs, wiring).map(
        (color) => !stripeColors.includes(color),
      );
      return { left: isBurst.slice(0, 40).includes(true), right: isBurst.slice(40).includes(true) };
    });
    expect(sideStates).toContainEqual({ left: true, right: false });
    expect(sideStates).toContainEqual({ left: false, right: true });
  });
});

describe('pulse', () => {
  const getRed = (timeMs: number, ledIndex: number) =>
    getChannels(renderColors('holiday.valentine', timeMs)[ledIndex])[0];

  it('flashes twice, the second time more weakly', () => {
    expect([0, 90, 200, 310, 450].map((timeMs) => getRed(timeMs, 0))).toEqual([89, 255, 89, 188, 89]);
  });

  it('reaches the cuff travelMs after the hem', () => {
    expect([90, 270].map((timeMs) => getRed(timeMs, 59))).toEqual([89, 255]);
  });
});
