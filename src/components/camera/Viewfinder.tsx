import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewfinderProps } from './types';

export function Viewfinder({ ref, onReady, onFail }: ViewfinderProps): ReactNode {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async take() {
      const { uri, width, height } = await camera.current!.takePictureAsync({ quality: 0.9 });
      return { uri, width, height };
    },
  }));
  return (
    <CameraView
      ref={camera}
      facing="back"
      responsiveOrientationWhenOrientationLocked
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={({ message }) => onFail(message)}
    />
  );
}
