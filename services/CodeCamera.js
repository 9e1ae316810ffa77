import { CameraView } from 'expo-camera';
import { CODE_FORMATS } from '../config/codes';
import { readScan } from '../lib/codes/readScan';

const SETTINGS = { barcodeTypes: CODE_FORMATS };

/** Calls `onCode({ value, format })` for as long as a code is in view. A browser keeps the first `onCode`. */
export function CodeCamera({ onCode, onError, style }) {
  const onScanned = (event) => {
    const code = readScan(event);
    if (code) onCode(code);
  };
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={SETTINGS}
      onBarcodeScanned={onScanned}
      onMountError={onError}
      style={style}
    />
  );
}
