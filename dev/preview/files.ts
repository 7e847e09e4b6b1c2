import type { FileServices, PickedFile } from '@/services/files';

import { createFakeMediaStore } from '../fakes/files';

declare global {
  interface Window {
    /** Texts by path that an operating system backup has restored. Browser tests set it before the page loads. */
    previewDocuments?: Record<string, string>;
  }
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** The browser's file input stands in for the picker, and a download for the share sheet. */
export function createPreviewFileServices(): FileServices {
  const cache = createFakeMediaStore();
  const documentEntries = Object.entries(window.previewDocuments ?? {}).map(
    ([path, text]) => [path, new TextEncoder().encode(text)] as const,
  );
  return {
    cache,
    documents: createFakeMediaStore(new Map(documentEntries)),
    pickFile,
    async shareFile(path, type) {
      const bytes = await cache.get(path);
      if (!bytes) throw new Error(`The cache has no file ${path} to share.`);
      downloadFile(new File([bytes.slice()], path.slice(path.lastIndexOf('/') + 1), { type }));
    },
  };
}
