import { Asset } from 'expo-asset';
import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import type { FileService, OutgoingFile } from '@services/fileService';

import { subscribeToIncomingFiles } from './incomingFiles';
import { createSourceFile, readFileBytes } from './sourceFile';

const OUTGOING_DIRECTORY_NAME = 'outgoing';
const UTI_BY_MIME_TYPE: Record<OutgoingFile['mimeType'], string> = {
  'application/gpx+xml': 'com.topografix.gpx',
  'image/png': 'public.png',
};

async function writeAndShare({ name, mimeType, encoding, chunks }: OutgoingFile): Promise<void> {
  // The receiving app may read after the sheet closes, so a file stays until the next share.
  const directory = new Directory(Paths.cache, OUTGOING_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, name);
  file.create();
  for await (const chunk of chunks) file.write(chunk, { encoding, append: true });
  await Sharing.shareAsync(file.uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType] });
}

export function createFileService(): FileService {
  let pendingShare: Promise<void> | null = null;

  return {
    async pickFiles() {
      const { assets } = await DocumentPicker.getDocumentAsync({
        // Providers disagree on the MIME types of GPX and TCX, and a filter would hide the files.
        type: '*/*',
        multiple: true,
        // The picker's copy has no size limit.
        copyToCacheDirectory: false,
      });
      return (assets ?? []).map(({ uri, name }) => createSourceFile(uri, name));
    },
    getSampleFile: () => ({
      name: 'sample-hike.gpx',
      async readBytes(maxByteCount) {
        const asset = Asset.fromModule(require('../../assets/data/sample-hike.gpx'));
        // In an Android release the asset is a resource, which this copies to a file.
        const { localUri } = await asset.downloadAsync();
        if (localUri === null) throw new Error('The sample asset has no localUri.');
        return readFileBytes(localUri, maxByteCount);
      },
    }),
    subscribeToIncomingFiles,
    shareFile(file) {
      // Android rejects a second share sheet, so a double tap joins the first.
      pendingShare ??= writeAndShare(file).finally(() => {
        pendingShare = null;
      });
      return pendingShare;
    },
    getFreeByteCount: () => Paths.availableDiskSpace,
  };
}
