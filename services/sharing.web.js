import { readBlob } from './files';

const DOWNLOAD_GRACE_MS = 60_000;

function download(file) {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

export async function openShareSheet(path, mimeType) {
  const blob = await readBlob(path);
  const file = new File([blob], blob.name, { type: mimeType });
  // A desktop's share sheet cannot save a file, which is what people want there.
  const isHandheld = matchMedia('(pointer: coarse)').matches;
  if (!isHandheld || !navigator.canShare?.({ files: [file] })) return download(file);
  await navigator.share({ files: [file] }).catch((error) => error.name !== 'AbortError' && download(file));
}
