import { createUpload, type ImageResponse } from './generated';

const UPLOAD_TIMEOUT_MS = 120_000;

interface UploadOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

/** Uploads a file from `PhotoLibrary.getFormFile`. */
export async function uploadImage(
  file: Blob,
  { onProgress, signal }: UploadOptions = {},
): Promise<ImageResponse> {
  const form = new FormData();
  form.append('file', file);
  const response = await createUpload({
    body: { file },
    // The generated serializer would turn React Native's file descriptor into a string.
    bodySerializer: () => form,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return response.data;
}
