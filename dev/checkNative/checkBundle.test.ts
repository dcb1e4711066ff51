import path from 'node:path';
import {assertNoDevelopmentCode} from './checkBundle';

test.each(['dev/standIns/sqlite.ts', 'tests/support/user.ts', 'src/App.test.tsx'])(
  'rejects a bundle that holds %s',
  sourcePath => {
    expect(() => assertNoDevelopmentCode([path.resolve(sourcePath)])).toThrow('development code');
  },
);

test.each(['src/App.tsx', 'node_modules/library/dev/index.js'])(
  'accepts a bundle that holds %s',
  sourcePath => {
    expect(() => assertNoDevelopmentCode([path.resolve(sourcePath)])).not.toThrow();
  },
);
