import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** `configuredPath` when given, else the first Chromium executable on PATH. */
export function findChromium(configuredPath: string | undefined): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  return configuredPath ?? candidates.find(candidate => existsSync(candidate));
}
