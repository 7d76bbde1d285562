// Starts the browser preview. Usage: npm run dev -- [--port 8081]
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { writeMapFiles } from '../dev/map/writeMapFiles.mjs';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../dev', import.meta.url));
const PUBLIC_DIRECTORY = '.expo/public';
const POLL_INTERVAL_MS = 250;

function startExpo(port) {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cliPath, 'start', '--web', '--port', port], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_FOLDER: PUBLIC_DIRECTORY,
      // Without it, Expo downloads React Native DevTools and announces itself over Bonjour.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
}

function fetchPage(url) {
  return fetch(url).then(
    (response) => response.text(),
    () => null,
  );
}

/** Requests the page's script, so that the first visit does not wait for Metro. */
async function waitForBundle(url) {
  let page;
  while ((page = await fetchPage(url)) === null) await sleep(POLL_INTERVAL_MS);
  const [, bundlePath] = /<script src="([^"]+)"/.exec(page);
  await fetchPage(new URL(bundlePath, url));
}

const { port } = parseArgs({
  options: { port: { type: 'string', default: process.env.PORT ?? '8081' } },
}).values;
const previewUrl = `http://localhost:${port}`;

if ((await fetchPage(previewUrl)) !== null) {
  console.error(`Port ${port} is in use. Choose another with: npm run dev -- --port <number>`);
  process.exit(1);
}
console.log('Preparing the preview. The first start takes a minute or two.');
await writeMapFiles(path.join(PROJECT_DIRECTORY, PUBLIC_DIRECTORY));
startExpo(port);
await waitForBundle(previewUrl);
console.log(`\nSenda is ready at ${previewUrl}\n`);
