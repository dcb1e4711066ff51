const {statSync} = require('node:fs');
const path = require('node:path');
const {run} = require('jest');

const [directoryArgument, ...jestArguments] = process.argv.slice(2);
// npm runs scripts in the package root, and keeps the caller's directory in INIT_CWD.
const directory = path.resolve(process.env.INIT_CWD ?? '.', directoryArgument ?? '');

if (!directoryArgument || !statSync(directory, {throwIfNoEntry: false})?.isDirectory()) {
  console.error(`DIRECTORY must be an existing directory; received ${directoryArgument}.`);
  console.error('Usage: npm run test:conformance -- DIRECTORY [JEST_ARGUMENT...]');
  process.exit(1);
}

process.env.CONFORMANCE_DIRECTORY = directory;
process.env.NODE_ENV ??= 'test';
run(['--config', path.join(__dirname, 'jest.config.js'), ...jestArguments]);
