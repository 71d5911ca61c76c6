import path from 'node:path';

const FORBIDDEN_PACKAGE_PATTERN = /(^|\/)node_modules\/(sql\.js|react-native-web)\//;

/** Metro writes an index map, with one section per module. */
type SourceMap = { sources: string[] } | { sections: { map: SourceMap }[] };

export function listSources(sourceMap: SourceMap): string[] {
  return 'sections' in sourceMap
    ? sourceMap.sections.flatMap((section) => listSources(section.map))
    : sourceMap.sources;
}

/** Filters a source map's `sources`, which Metro writes relative to the repository root. */
export function findForbiddenModules(sources: readonly string[]): string[] {
  return sources.filter((source) => {
    const modulePath = path.posix.join('/', source.replaceAll('\\', '/'));
    return modulePath.startsWith('/dev/') || FORBIDDEN_PACKAGE_PATTERN.test(modulePath);
  });
}
