export interface PickedFile {
  name: string;
  type: string;
  size: number;
  /** Where the device holds it. An image can show it. */
  uri: string;
  read(): Promise<Blob | Uint8Array<ArrayBuffer>>;
}

export interface FetchedFile {
  name: string;
  type: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export type Delivery = 'save' | 'print' | 'open';

export const fileKinds = {
  document: ['application/pdf', 'image/jpeg', 'image/png'],
  image: ['image/jpeg', 'image/png'],
  sheet: [
    'text/csv',
    'text/comma-separated-values',
    'application/vnd.ms-excel',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  ],
  any: ['*/*'],
};
export type FileKind = keyof typeof fileKinds;
