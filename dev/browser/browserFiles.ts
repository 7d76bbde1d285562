import { Asset } from 'expo-asset';

import type { FakeFile } from '@dev/fakes/fakeFileService';
import type { OutgoingFile } from '@services/fileService';

export async function loadSampleBytes(): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(require('../../assets/data/sample-hike.gpx')).uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** Opens the browser's file chooser. Resolves to an empty array when the user cancels. */
export async function pickBrowserFiles(): Promise<FakeFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      name: file.name,
      content: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}

export function saveFileToDisk(file: Omit<OutgoingFile, 'chunks'> & { content: string }): void {
  const { name, mimeType, encoding, content } = file;
  const data =
    encoding === 'base64'
      ? Uint8Array.from(atob(content), (character) => character.charCodeAt(0))
      : content;
  const href = URL.createObjectURL(new Blob([data], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
