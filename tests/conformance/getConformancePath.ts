import path from 'node:path';

/** Resolves a path relative to the DIRECTORY argument of `npm run test:conformance`. */
export function getConformancePath(...segments: string[]) {
  return path.join(process.env.CONFORMANCE_DIRECTORY, ...segments);
}
