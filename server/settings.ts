import * as z from 'zod';

import { DEFAULT_EXTRACT_PORT } from '../src/lib/booking/booking';
import { standInModes } from './standIn';

const settingsSchema = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65_535).default(DEFAULT_EXTRACT_PORT),
    HOST: z.string().default('127.0.0.1'),
    EXTRACT_RATE_LIMIT: z.coerce.number().int().positive().default(120),
    EXTRACT_BEHIND_PROXY: z.stringbool().default(false),
    EXTRACT_MODEL_URL: z.url({ protocol: /^https?$/ }).optional(),
    EXTRACT_MODEL: z.string().optional(),
    EXTRACT_MODEL_KEY: z.string().optional(),
    EXTRACT_STAND_IN: z.enum(standInModes).optional(),
  })
  .refine(({ EXTRACT_MODEL_URL, EXTRACT_MODEL }) => !EXTRACT_MODEL_URL === !EXTRACT_MODEL, {
    error: 'Set both EXTRACT_MODEL_URL and EXTRACT_MODEL, or neither',
  });

type Settings = z.infer<typeof settingsSchema>;
export type Environment = Readonly<Record<string, string | undefined>>;

/** An empty variable counts as unset. Throws a message that names the faulty one. */
export function readSettings(environment: Environment): Settings {
  const result = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}
