import type { PostInput } from '@group-savings/core';

import { accountStore } from '@/stores/accountStore';

export const useDraft = accountStore<PostInput>('postDraft', { title: '', bodyHtml: '' });

export function clearDraft(): void {
  useDraft.setState(useDraft.getInitialState());
}
