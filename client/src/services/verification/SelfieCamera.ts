import type { ComponentType, Ref } from 'react';

export type CameraPermission = 'granted' | 'denied';

export interface SelfiePreviewHandle {
  /** Resolves to an upright, unmirrored JPEG without EXIF. No file remains on the device. */
  captureFrame: () => Promise<Uint8Array>;
}

export interface SelfiePreviewProps {
  ref: Ref<SelfiePreviewHandle>;
  onReady: () => void;
  onError: (error: Error) => void;
}

export interface SelfieCamera {
  /** Shows the system prompt if the system still allows one. */
  requestPermission: () => Promise<CameraPermission>;
  /** Fills its parent with the mirrored image of the front camera. */
  Preview: ComponentType<SelfiePreviewProps>;
}
