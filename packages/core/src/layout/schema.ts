import { z } from 'zod';
import { createNameSchema, type NumberLimits } from '../input';
import {
  COLOR_ORDERS,
  MAX_LAYOUT_NAME_LENGTH,
  MAX_LED_COUNT,
  PARTS,
  STRIP_TYPES,
  type Layout,
} from './layout';
import { findWiringErrors } from './validation';

export const LED_COUNT_LIMITS: NumberLimits = { min: 1, max: MAX_LED_COUNT };
export const LED_INDEX_LIMITS: NumberLimits = { min: 0, max: MAX_LED_COUNT - 1 };

/** Applies to the names of layouts and of zones. */
export const layoutNameSchema = createNameSchema(MAX_LAYOUT_NAME_LENGTH);

const ledCountSchema = z.int().min(LED_COUNT_LIMITS.min).max(LED_COUNT_LIMITS.max);

const zoneSchema = z.object({
  id: z.string(),
  name: layoutNameSchema,
  part: z.enum(PARTS),
  start: z.int().min(LED_INDEX_LIMITS.min),
  count: ledCountSchema,
  reversed: z.boolean(),
  lit: z.boolean(),
});

export const layoutSchema: z.ZodType<Layout> = z
  .object({
    id: z.string(),
    name: layoutNameSchema,
    stripType: z.enum(STRIP_TYPES),
    colorOrder: z.enum(COLOR_ORDERS),
    totalLeds: ledCountSchema,
    zones: z.array(zoneSchema),
    isActive: z.boolean(),
    updatedAt: z.iso.datetime(),
  })
  .refine((layout) => findWiringErrors(layout).length === 0);
