import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { encodeImage } from '../media/encodeImage';
import { getServices } from '../services';
import type { SelfieCamera, SelfiePreviewProps } from './SelfieCamera';

const MAX_FRAME_SIDE = 800;

function Preview({ ref, onReady, onError }: SelfiePreviewProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async captureFrame() {
      if (cameraRef.current === null) throw new Error('captureFrame was called without a mounted CameraView.');
      const { uri } = await cameraRef.current.takePictureAsync({ shutterSound: false });
      try {
        return (await encodeImage(uri, { maxSide: MAX_FRAME_SIDE })).bytes;
      } finally {
        getServices().fileSystem.deleteTemporaryFile(uri);
      }
    },
  }));

  // The preview of a front camera is always mirrored; `mirror` applies to the picture only.
  return (
    <CameraView
      ref={cameraRef}
      facing="front"
      mirror={false}
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

export const deviceSelfieCamera: SelfieCamera = {
  requestPermission: async () => ((await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied'),
  Preview,
};
