import { useEffect, useEffectEvent } from 'react';
import { Platform, View } from 'react-native';
import { onNewDevice } from '../support/device';

/** `answer` is what the user says when asked; once given, it is the `status` for good. */
export const cameraPermission = { status: 'undetermined', answer: 'granted' };

onNewDevice(() => {
  Object.assign(cameraPermission, { status: 'undetermined', answer: 'granted' });
});

function response() {
  const { status } = cameraPermission;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied', expires: 'never' };
}

export const Camera = {
  getCameraPermissionsAsync: async () => response(),
  async requestCameraPermissionsAsync() {
    if (cameraPermission.status === 'undetermined') cameraPermission.status = cameraPermission.answer;
    return response();
  },
};

/** `view` is the CameraView that is running, if one is. */
export const camera = { view: null };

// Formats that iOS reads with ZXing, which sends Apple's name for them and no geometry.
const ZXING_TYPES = { pdf417: 'org.iso.PDF417', code39: 'org.iso.Code39' };
const GEOMETRY = { cornerPoints: [], bounds: { origin: { x: 0, y: 0 }, size: { width: 0, height: 0 } } };

function eventFor({ value, format, displayValue = value }) {
  if (Platform.OS === 'android') return { type: format, data: displayValue, raw: value, ...GEOMETRY };
  if (ZXING_TYPES[format]) return { type: ZXING_TYPES[format], data: value };
  return { type: format === 'upc_a' ? 'ean13' : format, data: value, ...GEOMETRY };
}

export function CameraView({ barcodeScannerSettings, onBarcodeScanned, onMountError, style }) {
  const see = useEffectEvent(({ format = 'qr', ...code }) => {
    if (barcodeScannerSettings.barcodeTypes.includes(format)) onBarcodeScanned(eventFor({ format, ...code }));
  });
  const fail = useEffectEvent(() => onMountError({ message: 'Camera component could not be rendered' }));
  useEffect(() => {
    if (cameraPermission.status !== 'granted') throw new Error('Camera permissions not granted');
    camera.view = { see: (code) => see(code), fail: () => fail() };
    return () => {
      camera.view = null;
    };
  }, []);
  return <View style={style} />;
}
