import type { OutputFile } from '../../mobile/src/services/device/cacheFile';

/** Hands `file` to the browser as a download, so that it can be opened. Does nothing in Jest. */
export function downloadFile({ fileName, mimeType, content }: OutputFile): void {
  if (typeof document === 'undefined') return;
  const part = typeof content === 'string' ? content : new Uint8Array(content);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([part], { type: mimeType }));
  link.download = fileName;
  link.click();
}

/** Returns `file` for the call log, with binary content replaced by its length. */
export function describeFile(file: OutputFile): Omit<OutputFile, 'content'> & { content: string } {
  const { content } = file;
  return { ...file, content: typeof content === 'string' ? content : `${content.length} bytes` };
}
