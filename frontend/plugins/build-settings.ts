import { z } from 'zod';

type Environment = Record<string, string | undefined>;

const googleClientIdSchema = z.string().endsWith('.apps.googleusercontent.com');

const settingsSchema = z
  .object({
    APPLE_TEAM_ID: z.string().length(10),
    FIREBASE_API_KEY: z.string(),
    FIREBASE_PROJECT_ID: z.string(),
    FIREBASE_APP_ID: z.string(),
    GOOGLE_WEB_CLIENT_ID: googleClientIdSchema,
    GOOGLE_IOS_CLIENT_ID: googleClientIdSchema,
    GOOGLE_SERVICES_FILE: z.string(),
  })
  .partial()
  .extend({ BUILD_NUMBER: z.coerce.number().int().positive().default(1) });

type BuildSettings = z.infer<typeof settingsSchema>;

const FIREBASE_NAMES = ['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID', 'FIREBASE_APP_ID'] as const;

/** Parses the variables that docs/building.md lists. An empty variable counts as unset. */
export function parseBuildSettings(environment: Environment): BuildSettings {
  const values = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const { data: settings, error } = settingsSchema.safeParse(Object.fromEntries(values));
  if (error) throw new Error(`Invalid build settings:\n${z.prettifyError(error)}`);

  const missingNames = FIREBASE_NAMES.filter((name) => !settings[name]);
  if (missingNames.length > 0 && missingNames.length < FIREBASE_NAMES.length)
    throw new Error(`Incomplete Firebase settings: also set ${missingNames.join(' and ')}.`);
  return settings;
}
