import {existsSync} from 'node:fs';
import path from 'node:path';
import {type Browser, chromium, type Page} from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const CHROMIUM_ARGUMENTS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];
const ACTION_TIMEOUT_MS = 60_000;

let browser: Browser | undefined;

afterEach(async () => {
  await browser?.close();
  browser = undefined;
});

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH?.split(path.delimiter)
      .flatMap(directory => EXECUTABLE_NAMES.map(name => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  }
  return executablePath;
}

/** Rejects with the first load error, which a later timeout would not name. */
function startApp(page: Page) {
  return new Promise((resolve, reject) => {
    page.on('pageerror', reject);
    page.on('response', response => {
      if (response.status() >= 400) {
        reject(new Error(`HTTP status ${response.status()} for ${response.url()}`));
      }
    });
    page
      .goto(process.env.PREVIEW_URL)
      .then(() => page.waitForFunction('Boolean(frames[0]?.previewControls)'))
      .then(resolve, reject);
  });
}

/** Opens the preview with empty storage. `app` is the device's frame and `panel` its controls. */
export async function openPreview() {
  browser ??= await chromium.launch({executablePath: findChromium(), args: CHROMIUM_ARGUMENTS});
  const page = await browser.newPage({viewport: {width: 1280, height: 900}, locale: 'en-GB'});
  const errors: string[] = [];
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => message.type() === 'error' && errors.push(message.text()));
  await startApp(page);
  return {
    page,
    app: page.frameLocator('iframe'),
    panel: page.getByRole('complementary', {name: 'Simulation'}),
    errors,
  };
}
