import { File, Paths } from 'expo-file-system';

export interface OutputFile {
  fileName: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

/** Writes the file to the cache directory, replacing one of the same name, and returns its URI. */
export function writeCacheFile({ fileName, content }: OutputFile): string {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  return file.uri;
}
