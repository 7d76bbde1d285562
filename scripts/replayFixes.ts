// Usage: npm run --silent replay-fixes -- TRACK FIXES.json
// Feeds every fix to the following rules with the default settings. Prints one JSON line per fix.
import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { createFollowSession } from '@core/follow/followSession';
import { updateFollowSession } from '@core/follow/updateFollowSession';
import { createCheckpoint } from '@core/scheduling/checkpoint';
import { createDefaultSettings } from '@core/settings/settings';
import { prepareTrack } from '@core/track/prepareTrack';

import { readTrackFileFromDisk } from './readTrackFileFromDisk';

const fixesSchema = z.array(
  z.object({
    lat: z.number().min(-90).max(90),
    lon: z.number(),
    speedMps: z.number().nullable().default(null),
    accuracyM: z.number().nullable().default(null),
    timestamp: z.number(),
  }),
);

async function replayFixes(trackPath: string, fixesPath: string): Promise<void> {
  const fixes = fixesSchema.parse(JSON.parse(await readFile(fixesPath, 'utf8')));
  const { draft } = await readTrackFileFromDisk(trackPath);
  const settings = createDefaultSettings([]);
  const track = await prepareTrack(
    { ...draft.statistics, id: trackPath, profile: settings.defaultProfile, isReversed: false },
    draft.content,
    createCheckpoint(),
  );

  let session = createFollowSession(track.id, track.isReversed, fixes[0]?.timestamp ?? 0);
  for (const fix of fixes) {
    const update = updateFollowSession(session, fix, track, settings);
    session = update.session;
    const { deviationM, offTrack, progressM } = session;
    console.log(
      JSON.stringify({ deviationM, offTrack, shouldAlert: update.shouldAlert, progressM }),
    );
  }
}

const [trackPath, fixesPath] = process.argv.slice(2);
if (trackPath === undefined || fixesPath === undefined) {
  console.error('Usage: npm run --silent replay-fixes -- TRACK FIXES.json');
  process.exitCode = 2;
} else {
  replayFixes(trackPath, fixesPath).catch((error: unknown) => {
    console.error(error instanceof z.ZodError ? z.prettifyError(error) : String(error));
    process.exitCode = 1;
  });
}
