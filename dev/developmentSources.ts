const ENTRY_POINT = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests)\/|\.test\.tsx?$/;

/** `sources` are the paths in a production source map, where `/` is the repository root. */
export function listDevelopmentSources(sources: string[]): string[] {
  if (!sources.includes(ENTRY_POINT)) {
    throw new Error(`Unrecognized source map: sources does not include ${ENTRY_POINT}`);
  }
  return sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
}
