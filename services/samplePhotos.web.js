// scripts/generate/samples.js draws them. A site that is served without them offers none.
export async function listSamplePhotos() {
  const list = new URL('/vendor/samples/index.json', location.href);
  const names = await fetch(list)
    .then((response) => response.json())
    .catch(() => []);
  return names.map((name) => ({ name, uri: new URL(name, list).href }));
}
