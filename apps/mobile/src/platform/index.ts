export { KEPT_FOR_MS, queryClient, refetchAll } from './api/cache';
export { call, newKey, upload } from './api/call';
export { download, useDownload, useFileBytes, useImageUri } from './api/downloads';
export { ApiError, messageOf } from './api/errors';
export { useLiveNotifications, type LiveNotification } from './api/live';
export { useOnline } from './api/online';
export {
  requestWith,
  useOfflineCopy,
  usePages,
  useRead,
  type ItemOf,
  type ListRoute,
  type ReadState,
} from './api/reads';
export { canChooseServer, parseServerAddress, setServerAddress, useServer } from './api/serverAddress';
export { startSession, updateUser, useMe, useSession } from './api/session';
export { signOut } from './api/signOut';
export { answersAt } from './api/transport';
export { announce, useCommand, type CommandOptions } from './api/useCommand';
export { deliverFile, shareText } from './files/deliver';
export { pickPhoto } from './files/photo';
export { pickFile } from './files/pick';
export type { PickedFile } from './files/types';
export { useCommonText } from './i18n/common';
export { useFormat } from './i18n/format';
export { setLanguage, useLanguage } from './i18n/language';
export { defineStrings, inLanguage, type Wording } from './i18n/strings';
export { defineFeature, type ScreenName } from './navigation/manifest';
export { goBack, navigate, replace, useCanOpen, useParams, type Destination } from './navigation/navigate';
export { localNotices } from './notices/localNotices';
export type { NoticePermission } from './notices/types';
export { BarcodeCamera, canScan } from './scanner/BarcodeCamera';
export { createUserStore, useStored } from './storage/drafts';
export { cacheShelf } from './storage/shelves';
export { toast } from './toast';
