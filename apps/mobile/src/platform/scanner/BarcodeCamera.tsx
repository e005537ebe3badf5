import { CameraView, useCameraPermissions } from 'expo-camera';
import type { ReactNode } from 'react';

export const canScan: boolean = true;

interface Props {
  onScan(code: string): void;
  /** Shown when the user has refused the camera. */
  denied: ReactNode;
}

export function BarcodeCamera({ onScan, denied }: Props): ReactNode {
  const [permission] = useCameraPermissions({ request: true });
  if (!permission?.granted) return permission && denied;
  return (
    <CameraView
      style={{ height: 280 }}
      barcodeScannerSettings={{ barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'itf14'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}
