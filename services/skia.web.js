import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

export async function loadSkia() {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  // Skia takes hold of CanvasKit as it is imported, so this has to come first.
  await LoadSkiaWeb({ locateFile: () => wasmUrl });
  return import('@shopify/react-native-skia');
}
