import { File, Paths } from 'expo-file-system';

/** Leaves a file in the 'cache' or 'document' folder, as a native library does, and gives its URI. */
export function putFile(root, path, bytes) {
  const file = new File(Paths[root].uri + path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write(new Uint8Array(bytes));
  return file.uri;
}
