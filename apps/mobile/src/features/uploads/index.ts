export { PhotoField } from './PhotoField';
export { UploadButtons } from './UploadButtons';
export { UploadedPicture } from './UploadedPicture';
export { UploadThumbnail } from './UploadThumbnail';
export { UploadViewer } from './UploadViewer';
