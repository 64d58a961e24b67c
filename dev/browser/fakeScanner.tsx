import type { PermissionState, Scanner, ScannerViewProps } from '@/services/scanner';
import jsQR from 'jsqr';

const CALLBACK_DELAYS_MS = [0, 20, 40, 60, 80];

async function decodeQrImage(file: File): Promise<string | undefined> {
  const bitmap = await createImageBitmap(file);
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')!;
  context.drawImage(bitmap, 0, 0);
  return jsQR(context.getImageData(0, 0, bitmap.width, bitmap.height).data, bitmap.width, bitmap.height)?.data;
}

/** A click chooses an image to hold in front of the camera. Like a camera, it reports the code several times. */
function FakeScannerView({ onCode }: ScannerViewProps) {
  async function scanFile(input: HTMLInputElement) {
    const payload = await decodeQrImage(input.files![0]!);
    input.value = '';
    if (payload) CALLBACK_DELAYS_MS.forEach((delay) => setTimeout(() => onCode(payload), delay));
  }

  return (
    <input
      type="file"
      accept="image/*"
      aria-label="Image in front of the camera"
      onChange={(event) => scanFile(event.target)}
      style={{ flex: 1, opacity: 0, cursor: 'pointer' }}
    />
  );
}

const getPermission = async () => (localStorage.getItem('fakeCameraPermission') ?? 'granted') as PermissionState;

export const fakeScanner: Scanner = { getPermission, requestPermission: getPermission, View: FakeScannerView };
