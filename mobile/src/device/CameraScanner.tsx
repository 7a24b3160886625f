import { Camera, CameraView, type BarcodeSettings, type PermissionResponse } from 'expo-camera';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState, StyleSheet } from 'react-native';
import type { CameraObstacle, ScannerProps } from './ports/scanner';

type Access = CameraObstacle | 'granted';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

async function accessBy(request: () => Promise<PermissionResponse>): Promise<Access> {
  try {
    const { granted, status, canAskAgain } = await request();
    if (granted) return 'granted';
    if (status === 'undetermined') return 'unasked';
    return canAskAgain ? 'denied' : 'blocked';
  } catch {
    return 'unavailable';
  }
}

export function CameraScanner({ onScan, fallback, children }: ScannerProps): ReactNode {
  const [access, setAccess] = useState<Access>();

  useEffect(() => {
    const look = (): void => void accessBy(Camera.getCameraPermissionsAsync).then(setAccess);
    look();
    // The guest may come back from the phone's settings with a different answer.
    const returns = AppState.addEventListener('change', (state) => state === 'active' && look());
    return () => returns.remove();
  }, []);

  if (!access) return null;
  if (access !== 'granted') {
    return fallback(access, () => accessBy(Camera.requestCameraPermissionsAsync).then(setAccess));
  }
  return (
    <>
      <CameraView
        barcodeScannerSettings={QR_ONLY}
        onBarcodeScanned={({ data }) => onScan(data)}
        onMountError={() => setAccess('unavailable')}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </>
  );
}
