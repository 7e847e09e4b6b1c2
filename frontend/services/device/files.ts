import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ExportMimeType, FileServices } from '../files';
import { createDeviceMediaStore } from './media-store';

const UNIFORM_TYPE_IDENTIFIERS: Record<ExportMimeType, string> = {
  'text/calendar': 'com.apple.ical.ics',
  'application/json': 'public.json',
};

export function createDeviceFileServices(): FileServices {
  return {
    cache: createDeviceMediaStore(() => Paths.cache),
    documents: createDeviceMediaStore(() => Paths.document),
    async pickFile() {
      // No type filter: mail and storage apps label .ics and .json files inconsistently.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      if (!assets) return null;
      const file = new File(assets[0].uri);
      return { name: assets[0].name, byteCount: file.size, readText: () => file.text() };
    },
    shareFile: (path, mimeType) =>
      shareAsync(new File(Paths.cache, path).uri, {
        mimeType,
        UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType],
      }),
  };
}
