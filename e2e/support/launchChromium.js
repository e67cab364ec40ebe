import {existsSync} from 'node:fs';
import path from 'node:path';
import {chromium} from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    EXECUTABLE_NAMES.map(name => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  }
  return executablePath;
}

export function launchChromium(extraArguments = []) {
  return chromium.launch({
    executablePath: findChromium(),
    // Chromium refuses to start its sandbox as root.
    chromiumSandbox: process.getuid?.() !== 0,
    args: [
      '--disable-background-networking',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      '--font-render-hinting=none',
      '--disable-lcd-text',
      ...extraArguments,
    ],
  });
}
