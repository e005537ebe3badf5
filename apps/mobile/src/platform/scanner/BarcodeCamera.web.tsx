// A desk's scanner types into the search field, and expo-camera's web scanner would load from a CDN.
export const canScan = false;
export const BarcodeCamera = () => null;
