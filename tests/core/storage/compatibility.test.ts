import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { EFFECTS, isEffectId, loadRecords } from '@seamlight/core';
import { describe, expect, it } from 'vitest';
import { createFakeStorage } from '../../../dev/fakes/storage';

/** Phones hold these exact strings. Never edit them: add the strings of a new version beside them. */
const VERSION_1_ENTRIES = {
  settings:
    '{"version":1,"record":{"units":"imperial","autoBrake":true,"brakeDecel":1.2,"effectId":"basic.comet",' +
    '"colorHex":"#00FF88","brightness":75,"speed":55,"musicEffectId":"live.music-beat","micSensitivity":7,' +
    '"lastControllerId":"AA:BB:CC:DD:EE:FF","lastHrSensorId":null,"isSampleJacketShown":false,' +
    '"playlistIntervalMs":30000,"isPlaylistShuffled":true,"powerBankMah":20000}}',
  'layout/V1StGXR8_Z5jdHi6B-myT':
    '{"version":1,"record":{"id":"V1StGXR8_Z5jdHi6B-myT","name":"Denim 🧥","stripType":"WS2811",' +
    '"colorOrder":"BRG","totalLeds":130,"zones":[' +
    '{"id":"z1","name":"Arm","part":"leftSleeve","start":0,"count":60,"reversed":true,"lit":true},' +
    '{"id":"z2","name":"Neck","part":"collar","start":65,"count":60,"reversed":false,"lit":false}],' +
    '"isActive":true,"updatedAt":"2027-01-10T18:30:00.000Z"}}',
  'favourite/4f90d13a42_kQ7mZp2LxW':
    '{"version":1,"record":{"id":"4f90d13a42_kQ7mZp2LxW","name":"Green comet","effectId":"basic.comet",' +
    '"colorHex":"#00FF88","brightness":80,"speed":25,"createdAt":"2027-01-10T18:31:00.000Z"}}',
};

const RELEASED_EFFECT_IDS = readFileSync(join(import.meta.dirname, 'released-effect-ids.txt'), 'utf8')
  .trim()
  .split(/\s+/);

describe('version 1 records', () => {
  it('open with every stored field', async () => {
    const storage = { ...createFakeStorage(), readAll: async () => Object.entries(VERSION_1_ENTRIES) };
    const [settings, layout, favourite] = Object.values(VERSION_1_ENTRIES).map(
      (value) => JSON.parse(value).record,
    );
    expect(await loadRecords(storage)).toMatchObject({
      settings,
      layouts: [layout],
      favourites: [favourite],
      invalidKeys: [],
    });
  });
});

describe('released-effect-ids.txt', () => {
  it('has no id that left the catalogue, which would make the records that hold it invalid', () => {
    expect(RELEASED_EFFECT_IDS.filter((id) => !isEffectId(id))).toEqual([]);
  });

  it('has every id of the catalogue', () => {
    expect(EFFECTS.map(({ id }) => id).filter((id) => !RELEASED_EFFECT_IDS.includes(id))).toEqual([]);
  });
});
