import type { BarcodeScanningResult, CameraViewProps } from 'expo-camera';
import { useEffect, useEffectEvent } from 'react';
import type { CameraLibrary } from '@/device/adapters/scanner';
import type { ScanEvent } from '@/device/scanner';
import { permission } from '@/test/fakes/phone';

export interface FakeCamera extends CameraLibrary {
  /** The label in front of the lens. */
  label: ScanEvent | null;
  isBroken: boolean;
}

/** expo-camera: it reports a label over and over, for as long as it is in view. */
export function fakeCamera(): FakeCamera {
  function CameraView({ onBarcodeScanned, onMountError }: CameraViewProps): null {
    const onFrame = useEffectEvent(() => {
      if (camera.isBroken) return onMountError?.({ message: 'Another app is using the camera.' });
      for (let times = 0; camera.label && times < 3; times += 1)
        onBarcodeScanned?.(camera.label as BarcodeScanningResult);
    });
    useEffect(() => {
      const frames = setInterval(() => onFrame(), 100);
      return () => clearInterval(frames);
    }, []);
    return null;
  }

  const camera: FakeCamera = {
    label: null,
    isBroken: false,
    CameraView,
    Camera: {
      getCameraPermissionsAsync: async () => permission('undetermined'),
      requestCameraPermissionsAsync: async () => permission('granted'),
    },
  };
  return camera;
}
