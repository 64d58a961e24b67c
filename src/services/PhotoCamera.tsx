import { CameraView } from 'expo-camera';
import { type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

export interface PhotoCameraHandle {
  /** Resolves to the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface PhotoCameraProps {
  ref: Ref<PhotoCameraHandle>;
  isTorchOn: boolean;
}

export function DevicePhotoCamera({ ref, isTorchOn }: PhotoCameraProps) {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({ takePhoto: async () => (await camera.current!.takePictureAsync()).uri }));

  return <CameraView ref={camera} enableTorch={isTorchOn} style={StyleSheet.absoluteFill} />;
}
