import type * as ExpoCamera from 'expo-camera';
import type { ComponentType, ReactNode } from 'react';
import { permissionAccess, type Phone } from '@/device/adapters/permissions';
import type { Scanner, ViewfinderProps } from '@/device/scanner';

export interface CameraLibrary {
  Camera: Pick<typeof ExpoCamera.Camera, 'getCameraPermissionsAsync' | 'requestCameraPermissionsAsync'>;
  CameraView: ComponentType<ExpoCamera.CameraViewProps>;
}

// Android reports an EAN-13 that starts with a zero only as UPC-A.
const SYMBOLOGIES: ExpoCamera.BarcodeSettings = { barcodeTypes: ['qr', 'ean13', 'upc_a', 'code128', 'datamatrix'] };
const FILL = { flex: 1 };

export function cameraScanner({ Camera, CameraView }: CameraLibrary, phone: Phone): Scanner {
  function Viewfinder({ torch, onScan, onError }: ViewfinderProps): ReactNode {
    return (
      <CameraView
        style={FILL}
        facing="back"
        enableTorch={torch}
        barcodeScannerSettings={SYMBOLOGIES}
        onBarcodeScanned={onScan}
        onMountError={({ message }) => onError(message)}
      />
    );
  }

  const { getCameraPermissionsAsync, requestCameraPermissionsAsync } = Camera;
  return {
    access: permissionAccess('camera', phone, getCameraPermissionsAsync, requestCameraPermissionsAsync),
    Viewfinder,
  };
}
