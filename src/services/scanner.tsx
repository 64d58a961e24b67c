import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

/** 'blocked' means that only the phone's settings can grant the permission. */
export type PermissionState = 'granted' | 'askable' | 'blocked';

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

function getPermissionState({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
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
