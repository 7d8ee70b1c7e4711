import { z } from 'zod';
import { isEffectId } from '../effects';
import { colorHexSchema, type NumberLimits } from '../input';

export const PERCENT_LIMITS: NumberLimits = { min: 1, max: 100 };
export const SENSITIVITY_LIMITS: NumberLimits = { min: 1, max: 10 };

/** The choices for `brakeDecel`, in m/s². */
export const BRAKE_DECELS = { gentle: 1, medium: 1.2, firm: 1.5 };

export const percentSchema = z.int().min(PERCENT_LIMITS.min).max(PERCENT_LIMITS.max);
export const effectIdSchema = z.string().refine(isEffectId);

export const settingsSchema = z.object({
  /** Null until the user picks; the locale decides until then. */
  units: z.enum(['metric', 'imperial']).nullable(),
  autoBrake: z.boolean(),
  /** In m/s². */
  brakeDecel: z.number().positive(),
  effectId: effectIdSchema,
  colorHex: colorHexSchema,
  brightness: percentSchema,
  speed: percentSchema,
  musicEffectId: effectIdSchema,
  micSensitivity: z.int().min(SENSITIVITY_LIMITS.min).max(SENSITIVITY_LIMITS.max),
  lastControllerId: z.string().nullable(),
  lastHrSensorId: z.string().nullable(),
  /** Whether the preview shows the sample jacket while there is no layout. */
  isSampleJacketShown: z.boolean(),
  playlistIntervalMs: z.int().positive(),
  isPlaylistShuffled: z.boolean(),
  powerBankMah: z.int().positive(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  units: null,
  autoBrake: false,
  brakeDecel: BRAKE_DECELS.firm,
  effectId: 'theme.synthwave',
  colorHex: '#FF00AA',
  brightness: 60,
  speed: 40,
  musicEffectId: 'live.music',
  micSensitivity: 5,
  lastControllerId: null,
  lastHrSensorId: null,
  isSampleJacketShown: true,
  playlistIntervalMs: 60_000,
  isPlaylistShuffled: false,
  powerBankMah: 10_000,
};
