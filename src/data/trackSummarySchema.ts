import { z } from 'zod';

import {
  PROFILES,
  SOURCE_FORMATS,
  SOURCE_TYPES,
  type TrackOutline,
  type TrackSummary,
} from '@core/track/track';

const positionSchema = z.object({ lat: z.number(), lon: z.number() });
const durationsSchema = z.object({ forward: z.number(), reversed: z.number() });
const timeSchema = z.string().refine((text) => !Number.isNaN(Date.parse(text)));

// A custom check keeps the start fast with 1,000 outlines of 200 numbers each.
const outlineSchema = z.custom<TrackOutline>(
  (value) =>
    Array.isArray(value) &&
    value.every((line) => Array.isArray(line) && line.every(Number.isInteger)),
);

export const trackSummarySchema: z.ZodType<TrackSummary> = z.object({
  id: z.string(),
  name: z.string().min(1),
  sourceType: z.enum(SOURCE_TYPES),
  sourceFormat: z.enum(SOURCE_FORMATS),
  color: z.string(),
  profile: z.enum(PROFILES),
  isReversed: z.boolean(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
  pointCount: z.int().positive(),
  distanceM: z.number().nonnegative(),
  gapDistanceM: z.number(),
  gainM: z.number().nullable(),
  lossM: z.number().nullable(),
  minEleM: z.number().nullable(),
  maxEleM: z.number().nullable(),
  isLoop: z.boolean(),
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  start: positionSchema,
  end: positionSchema,
  outline: outlineSchema,
  estimatedDurationsS: z.object({ hiking: durationsSchema, cycling: durationsSchema }),
  recordedAt: timeSchema.nullable(),
  recordedDurationS: z.number().nullable(),
  fingerprint: z.string(),
});
