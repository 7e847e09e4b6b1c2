import { useState } from 'react';

import { useServices } from '@/context/runtime';
import type { PickedFile } from '@/services/files';
import type { ProgressListener } from '@/stores/transfer/run-steps-async';

type ReaderState<Content> =
  | { status: 'idle' | 'picking' }
  | { status: 'reading'; fraction: number }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; content: Content };

interface FileReader<Content> {
  state: ReaderState<Content>;
  pickFile: () => void;
  /** Reads from a source other than the picker. */
  readContent: (read: (onProgress: ProgressListener) => Promise<Content>) => void;
}

/** The states of picking a file and reading it with `readFile`. */
export function useFileReader<Content>(
  readFile: (file: PickedFile, onProgress: ProgressListener) => Promise<Content>,
): FileReader<Content> {
  const { files } = useServices();
  const [state, setState] = useState<ReaderState<Content>>({ status: 'idle' });
  const setFraction = (fraction: number): void => setState({ status: 'reading', fraction });
  const setError = (error: unknown): void => setState({ status: 'failed', error });

  const readContent: FileReader<Content>['readContent'] = (read) => {
    setFraction(0);
    read(setFraction).then((content) => setState({ status: 'ready', content }), setError);
  };

  function pickFile(): void {
    const previousState = state;
    setState({ status: 'picking' });
    files.pickFile().then((file) => {
      if (file) readContent((onProgress) => readFile(file, onProgress));
      else setState(previousState);
    }, setError);
  }

  return { state, pickFile, readContent };
}
