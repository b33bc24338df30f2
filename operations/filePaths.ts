import { normalizeSearchText } from '@/domain/searchText';
import type { AppServices } from '@/services/appServices';
import { ATTACHMENT_DIRECTORY, STAGING_DIRECTORY } from '@/services/fileStore';

/** `extension` includes its dot. */
export function generateStagingPath({ generateId }: AppServices, extension = ''): string {
  return `${STAGING_DIRECTORY}/${generateId()}${extension}`;
}

/** The new path has the extension of `sourcePath`. */
export function generateAttachmentPath({ generateId }: AppServices, sourcePath: string): string {
  const extension = /\.\w+$/.exec(sourcePath)?.[0] ?? '';
  return `${ATTACHMENT_DIRECTORY}/${generateId()}${extension}`;
}

/** Returns a file name without an extension: `León Insurance` gives `leon-insurance`. */
export function toFileStem(title: string): string {
  return (
    normalizeSearchText(title)
      .match(/[a-z\d]+/g)
      ?.join('-') ?? 'leeway'
  );
}
