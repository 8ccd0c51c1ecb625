import type { Notice } from '@group-savings/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useOnline, useWrite } from '@/hooks';

/**
 * Marks notices as read once they are on screen. Gives a test for those that were unread during
 * this visit, so that they still stand out.
 */
export function useMarkRead(notices: readonly Notice[]): (notice: Notice) => boolean {
  const focused = useIsFocused();
  const online = useOnline();
  const [firstFreshId, setFirstFreshId] = useState(Infinity);
  // A failure only leaves the bell's count up until the next visit.
  const read = useWrite('readNotices', {
    refreshes: ['getHome', 'listNotices'],
    onError: () => true,
  });

  const unreadIds = notices.filter((notice) => !notice.read).map(({ id }) => id);
  const markUpTo = useEffectEvent((upTo: number) => {
    setFirstFreshId((first) => Math.min(first, ...unreadIds));
    read.send({ body: { upTo } });
  });

  const [newestUnreadId] = unreadIds;
  useEffect(() => {
    if (focused && online && newestUnreadId) markUpTo(newestUnreadId);
  }, [focused, online, newestUnreadId]);

  return (notice) => !notice.read || notice.id >= firstFreshId;
}
