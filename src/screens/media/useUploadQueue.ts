import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Media } from '@/api/generated';

import { type LocalFile, uploadMedia } from './uploadMedia';

export interface QueuedUpload {
  key: string;
  file: LocalFile;
  progress: number;
  /** Null unless the upload has failed. */
  error: unknown;
}

/** Uploads files one at a time, in order. Removing one, or unmounting, cancels it. */
export function useUploadQueue(onUploaded: (media: Media) => void) {
  const [uploads, setUploads] = useState<QueuedUpload[]>([]);
  const { key: activeKey, file: activeFile } = uploads.find((upload) => !upload.error) ?? {};

  function updateUpload(key: string, changes: Partial<QueuedUpload>) {
    setUploads((current) =>
      current.map((upload) => (upload.key === key ? { ...upload, ...changes } : upload)),
    );
  }

  function removeUpload(key: string) {
    setUploads((current) => current.filter((upload) => upload.key !== key));
  }

  function addFiles(files: LocalFile[]) {
    const added = files.map((file) => ({ key: randomUUID(), file, progress: 0, error: null }));
    setUploads((current) => [...current, ...added]);
  }

  const finishUpload = useEffectEvent((key: string, media: Media) => {
    removeUpload(key);
    onUploaded(media);
  });

  useEffect(() => {
    if (!activeKey || !activeFile) return;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: number) => updateUpload(activeKey, { progress });
    uploadMedia(activeFile, { onProgress, signal }).then(
      (media) => signal.aborted || finishUpload(activeKey, media),
      (error: unknown) => signal.aborted || updateUpload(activeKey, { error }),
    );
    return () => controller.abort();
  }, [activeKey, activeFile]);

  return {
    uploads,
    addFiles,
    removeUpload,
    retryUpload: (key: string) => updateUpload(key, { error: null }),
  };
}
