const FORBIDDEN_MODULE_PATTERN = /^\/(dev|test|e2e|scripts)\/|\/node_modules\/maplibre-gl\//;
const FONT_FILE_PATTERN = /\.(ttf|otf)$/;
const ALLOWED_FONT_FILES = [
  'MaterialCommunityIcons.ttf',
  'AtkinsonHyperlegibleNext_400Regular.ttf',
  'AtkinsonHyperlegibleNext_500Medium.ttf',
  'AtkinsonHyperlegibleNext_700Bold.ttf',
  'AtkinsonHyperlegibleNext_800ExtraBold.ttf',
];

function isUnusedFont(modulePath: string): boolean {
  return (
    FONT_FILE_PATTERN.test(modulePath) &&
    !ALLOWED_FONT_FILES.some((fileName) => modulePath.endsWith(`/${fileName}`))
  );
}

/** `modulePaths` are a source map's `sources`: relative to the project root, with a leading `/`. */
export function findForbiddenModules(modulePaths: string[]): string[] {
  return modulePaths.filter(
    (modulePath) => FORBIDDEN_MODULE_PATTERN.test(modulePath) || isUnusedFont(modulePath),
  );
}
