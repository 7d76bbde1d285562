import { getUriFileName } from '@core/parsing/uriFileName';
import type { SourceType } from '@core/track/track';
import type { SourceFile } from '@services/fileService';

export type ImportSource =
  { type: 'url'; url: string } | { type: Exclude<SourceType, 'url'>; file: SourceFile };

export function getSourceFileName(source: ImportSource): string | null {
  return source.type === 'url' ? getUriFileName(source.url) : source.file.name;
}
