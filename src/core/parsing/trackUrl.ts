import { z } from 'zod';

/** Accepts an http or https URL and removes the whitespace around it. */
export const trackUrlSchema = z
  .string()
  .trim()
  .regex(/^https?:\/\/[^\s/?#]/i)
  .pipe(z.url());
