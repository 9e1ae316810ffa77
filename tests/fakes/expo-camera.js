import { randomUUID } from 'node:crypto';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';
import sharp from 'sharp';
import { onNewDevice } from '../support/device';
import { putFile } from '../support/libraryFiles';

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

/**
 * `view` is the CameraView that is running, if one is. `scene` is the image in its preview, `heldAt` how far
 * the phone is turned clockwise, and `clicks` how often the shutter was heard. One that `isJammed` fails.
 */
export const camera = { view: null };

onNewDevice(() => Object.assign(camera, { scene: null, heldAt: 0, clicks: 0, isJammed: false }));

const DARKNESS = { create: { width: 48, height: 64, channels: 3, background: 'black' } };
const ORIENTATIONS = { 0: 6, 90: 3, 180: 8, 270: 1 };

/** The sensor lies on its side, and EXIF says which way is up. Unprocessed, Android reports the sensor's size. */
async function photograph({ exif, skipProcessing, shutterSound = true }) {
  if (camera.isJammed) throw new Error('Failed to capture image');
  if (shutterSound) camera.clicks++;
  const orientation = ORIENTATIONS[camera.heldAt];
  const sensor = sharp(camera.scene ?? DARKNESS)
    .rotate(270)
    .withMetadata({ orientation });
  const jpeg = await sensor.jpeg().toBuffer();
  const { autoOrient: upright, ...stored } = await sharp(jpeg).metadata();
  const { width, height } = Platform.OS === 'android' && skipProcessing ? stored : upright;
  if (!camera.view) throw new Error('Camera unmounted during taking photo process');
  const uri = putFile('cache', `Camera/${randomUUID()}.jpg`, jpeg);
  return { uri, width, height, ...(exif && { exif: { Orientation: orientation } }) };
}

function shutter() {
  let underWay = 0;
  return {
    async takePictureAsync(options = {}) {
      if (underWay > 0 && Platform.OS === 'ios') throw new Error('Camera is not ready yet');
      underWay++;
      return photograph(options).finally(() => underWay--);
    },
  };
}

// Formats that iOS reads with ZXing, which sends Apple's name for them and no geometry.
const ZXING_TYPES = { pdf417: 'org.iso.PDF417', code39: 'org.iso.Code39' };
const GEOMETRY = { cornerPoints: [], bounds: { origin: { x: 0, y: 0 }, size: { width: 0, height: 0 } } };

function eventFor({ value, format, displayValue = value }) {
  if (Platform.OS === 'android') return { type: format, data: displayValue, raw: value, ...GEOMETRY };
  if (ZXING_TYPES[format]) return { type: ZXING_TYPES[format], data: value };
  return { type: format === 'upc_a' ? 'ean13' : format, data: value, ...GEOMETRY };
}

export function CameraView({
  ref,
  barcodeScannerSettings,
  onBarcodeScanned,
  onCameraReady,
  onMountError,
  style,
}) {
  useImperativeHandle(ref, () => shutter(), []);
  const ready = useEffectEvent(() => onCameraReady?.());
  const see = useEffectEvent(({ format = 'qr', ...code }) => {
    if (barcodeScannerSettings.barcodeTypes.includes(format)) onBarcodeScanned(eventFor({ format, ...code }));
  });
  const fail = useEffectEvent(() => onMountError({ message: 'Camera component could not be rendered' }));
  useEffect(() => {
    if (cameraPermission.status !== 'granted') throw new Error('Camera permissions not granted');
    camera.view = { see: (code) => see(code), fail: () => fail() };
    ready();
    return () => {
      camera.view = null;
    };
  }, []);
  return <View style={style} />;
}
