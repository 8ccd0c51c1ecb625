import type { Picture, PostBlock, PostLayout, PostSpan } from '@group-savings/core';
import sanitizeHtml from 'sanitize-html';

import { BadInput } from '../../platform';

const BLOCK_TAGS = ['p', 'h2', 'ul', 'ol', 'li', 'img'];

// The parser hands over text with exactly these three escaped.
function unescaped(text: string): string {
  return text.replaceAll('&lt;', '<').replaceAll('&gt;', '>').replaceAll('&amp;', '&');
}

/** A sanitised body as a flat run of paragraphs, headings, list items and pictures. */
export function layoutOf(bodyHtml: string, pictures: Picture[]): PostLayout {
  const blocks: PostBlock[] = [];
  const links: string[] = [];
  const openTags: string[] = [];
  /** The next number of each open list, or null for bullets. */
  const lists: { next: number | null }[] = [];
  let marker: string | undefined;
  let current: PostBlock | undefined;
  let span: PostSpan | undefined;

  const inside = (...tags: string[]): true | undefined =>
    tags.some((tag) => openTags.includes(tag)) || undefined;

  function currentBlock(): PostBlock {
    if (current) return current;
    current = { heading: inside('h2'), indent: lists.length, marker, spans: [] };
    marker = undefined;
    blocks.push(current);
    return current;
  }

  function write(text: string): void {
    if (!span) {
      const link = inside('a') && links.length - 1;
      span = { text: '', bold: inside('strong', 'b'), italic: inside('em', 'i'), link };
      currentBlock().spans.push(span);
    }
    span.text += text;
  }

  function breakAt(tag: string): void {
    span = undefined;
    if (BLOCK_TAGS.includes(tag)) current = undefined;
  }

  sanitizeHtml(bodyHtml, {
    onOpenTag(tag, { href = '', src, start = '' }) {
      openTags.push(tag);
      breakAt(tag);
      const list = lists.at(-1);
      if (tag === 'a') links.push(href);
      if (tag === 'br') write('\n');
      if (tag === 'ul') lists.push({ next: null });
      if (tag === 'ol') lists.push({ next: /^\d{1,9}$/.test(start) ? Number(start) : 1 });
      if (tag === 'li' && list) marker = list.next === null ? '•' : `${list.next++}.`;
      if (tag !== 'img') return;
      const picture = pictures.find(({ path }) => path === src);
      if (!picture) throw new BadInput({ bodyHtml: 'picture_source' });
      currentBlock().picture = picture;
    },
    onCloseTag(tag) {
      openTags.pop();
      breakAt(tag);
      if (tag === 'ul' || tag === 'ol') lists.pop();
    },
    textFilter(escaped) {
      const text = unescaped(escaped).replace(/[ \t\r\n]+/g, ' ');
      if (current) write(text);
      else if (text.trim()) write(text.trimStart());
      return '';
    },
  });
  return { blocks, links };
}

export function plainTextOf({ blocks }: PostLayout): string {
  const lines = blocks.map(({ spans }) => spans.map(({ text }) => text).join(''));
  return lines.join(' ').replace(/\s+/g, ' ').trim();
}
