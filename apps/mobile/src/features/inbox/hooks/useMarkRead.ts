import type { Notice } from '@group-savings/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useOnline } from '@/hooks';
import { call } from '@/services/api';
import { refreshReads } from '@/services/cache';

/**
 * Marks notices as read once they are on screen. Gives a test for those that were unread during
 * this visit, so that they still stand out.
 */
export function useMarkRead(notices: readonly Notice[]): (notice: Notice) => boolean {
  const focused = useIsFocused();
  const online = useOnline();
  const [firstFreshId, setFirstFreshId] = useState(Infinity);

  const unreadIds = notices.filter((notice) => !notice.read).map(({ id }) => id);
  const oldestUnreadId = Math.min(...unreadIds);
  if (oldestUnreadId < firstFreshId) setFirstFreshId(oldestUnreadId);

  const [upTo] = unreadIds;
  useEffect(() => {
    if (!focused || !online || !upTo) return;
    call('readNotices', { body: { upTo } }).then(
      () => refreshReads(['getHome', 'listNotices']),
      // A failure only leaves the bell's count up until the next visit.
      () => undefined
    );
  }, [focused, online, upTo]);

  return (notice) => notice.id >= firstFreshId;
}
