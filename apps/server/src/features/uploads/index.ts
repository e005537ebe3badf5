import type { Feature } from '../../platform/commands';
import { clearUnattachedUploads } from './attachments';
import { downloadUpload } from './download-upload';
import { storeUpload } from './store-upload';

export { attachUpload, releaseUpload } from './attachments';

export const uploads: Feature = {
  endpoints: [storeUpload, downloadUpload],
  jobs: [{ name: 'clear unattached uploads', every: 'hour', run: clearUnattachedUploads }],
};
