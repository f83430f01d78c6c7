const { existsSync } = require('node:fs');
const path = require('node:path');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  ).find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

module.exports = { findChromium };
