import { Camera, CameraView } from 'expo-camera';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

import { getPermissionState, type PermissionState } from './permissions';

export type { PermissionState };

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called many times a second while a code is in view. */
  onCode(payload: string): void;
}

export interface Scanner {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  View: ComponentType<ScannerViewProps>;
}

function DeviceScannerView({ isTorchOn, onCode }: ScannerViewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onCode(data)}
    />
  );
}

export const deviceScanner: Scanner = {
  getPermission: async () => getPermissionState(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => getPermissionState(await Camera.requestCameraPermissionsAsync()),
  View: DeviceScannerView,
};
