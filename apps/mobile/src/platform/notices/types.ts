import type { NotificationKind } from '@dms/domain/core';

export interface Notice {
  id: string;
  title: string;
  body: string;
  data: { kind: NotificationKind; refId: string };
}

export type NoticePermission = 'granted' | 'denied' | 'undetermined';

/** The device's own notifications. */
export interface LocalNotices {
  permission(): Promise<NoticePermission>;
  askPermission(): Promise<NoticePermission>;
  /** Does nothing without permission. */
  show(notice: Notice): Promise<void>;
  /** Also reports the tap that launched the app. Returns the way to stop listening. */
  onTap(listener: (data: Notice['data'], id: string) => void): () => void;
}
