import { MAX_POST_PICTURES, pictureIdOf } from '@group-savings/core';
import sanitizeHtml from 'sanitize-html';

import { BadInput } from '../../platform';

const MAX_NESTING = 20;
const MAX_ELEMENTS = 2000;
const WEB_ADDRESS = /^https?:\/\/\S+$/i;

const ALLOWED: sanitizeHtml.IOptions = {
  allowedTags: ['p', 'br', 'h2', 'strong', 'b', 'em', 'i', 'ul', 'ol', 'li', 'a', 'img'],
  allowedAttributes: { a: ['href'], img: ['src'], ol: ['start'] },
  allowedSchemes: ['http', 'https'],
  // Dropping these outright would run their lines together.
  transformTags: {
    ...Object.fromEntries(['h1', 'h3', 'h4', 'h5', 'h6'].map((tag) => [tag, 'h2'])),
    ...Object.fromEntries(['div', 'blockquote', 'pre', 'td', 'th'].map((tag) => [tag, 'p'])),
  },
};

/** Keeps the allowed tags, web links and our own pictures. */
export function sanitizeBody(typed: string): { bodyHtml: string; pictureIds: string[] } {
  const pictureIds: string[] = [];
  let nesting = 0;
  let elements = 0;
  let images = 0;

  const bodyHtml = sanitizeHtml(typed, {
    ...ALLOWED,
    onOpenTag() {
      if (++nesting > MAX_NESTING) throw new BadInput({ bodyHtml: 'nested_too_deeply' });
      if (++elements > MAX_ELEMENTS) throw new BadInput({ bodyHtml: 'too_many_formats' });
    },
    onCloseTag() {
      nesting -= 1;
    },
    exclusiveFilter({ tag, attribs: { href = '', src = '' } }) {
      if (tag === 'a') return !WEB_ADDRESS.test(href) && 'excludeTag';
      if (tag !== 'img') return false;
      if (++images > MAX_POST_PICTURES) throw new BadInput({ bodyHtml: 'too_many_pictures' });
      const pictureId = pictureIdOf(src);
      if (pictureId) pictureIds.push(pictureId);
      return !pictureId;
    },
  });
  return { bodyHtml, pictureIds };
}
