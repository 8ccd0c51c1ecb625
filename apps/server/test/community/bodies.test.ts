import { linkInput } from '@group-savings/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { layoutOf, plainTextOf } from '../../src/modules/community/layout';
import { sanitizeBody } from '../../src/modules/community/sanitize';

const clean = (html: string) => sanitizeBody(html).bodyHtml;

test.each([
  ['<p onclick="x()" style="color:red">Hi<script>x()</script></p>', '<p>Hi</p>'],
  ['<a href="javascript:x()">Hi</a> <a href="/admin">there</a>', 'Hi there'],
  ['<A HREF="https://example.com" target="_top">Hi</A>', '<a href="https://example.com">Hi</a>'],
  [
    'Hi<img src="https://example.com/a.png"><img src="data:image/png;base64,AA"><img src="/pictures/../me">',
    'Hi',
  ],
  [
    '<h1>One</h1><div>Two</div><iframe src="https://example.com"></iframe>',
    '<h2>One</h2><p>Two</p>',
  ],
  ['<p><strong>Unclosed', '<p><strong>Unclosed</strong></p>'],
])('%s is kept as %s', (typed, kept) => expect(clean(typed)).toBe(kept));

test.each([
  ['<b>'.repeat(21), 'nested_too_deeply'],
  ['<img src="https://example.com/a.png">'.repeat(11), 'too_many_pictures'],
  ['<br>'.repeat(2001), 'too_many_formats'],
])('refuses a body past its limits (%#)', (typed, hint) => {
  expect(() => clean(typed)).toThrow(expect.objectContaining({ fieldCodes: { bodyHtml: hint } }));
});

test('lays out headings, formats, links and nested lists', () => {
  const html = `<h2>Plan</h2><p>A <strong>big <em>bold</em></strong><br><a href="https://example.com/?a=1&amp;b=2">link</a></p>
    <ol start="3"><li><p>Three</p><ul><li>Inner</li></ul></li><li>Four</li></ol>`;
  expect(layoutOf(clean(html), [])).toEqual({
    links: ['https://example.com/?a=1&b=2'],
    blocks: [
      { indent: 0, heading: true, spans: [{ text: 'Plan' }] },
      {
        indent: 0,
        spans: [
          { text: 'A ' },
          { text: 'big ', bold: true },
          { text: 'bold', bold: true, italic: true },
          { text: '\n' },
          { text: 'link', link: 0 },
        ],
      },
      { indent: 1, marker: '3.', spans: [{ text: 'Three' }] },
      { indent: 2, marker: '•', spans: [{ text: 'Inner' }] },
      { indent: 1, marker: '4.', spans: [{ text: 'Four' }] },
    ],
  });
});

test('whatever was typed as text comes back as the same text, in one span', () => {
  const piece = fc.constantFrom('<', '>', '&', '"', '&lt;', '&amp;', '<b>', '</p>', '한', '😀');
  const roundTrip = fc.property(fc.string({ unit: piece, minLength: 1 }), (typed) => {
    const layout = layoutOf(
      clean(`<p>${typed.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</p>`),
      []
    );
    expect(plainTextOf(layout)).toBe(typed);
    expect(layout.blocks[0].spans).toHaveLength(1);
  });
  fc.assert(roundTrip, { seed: 1 });
});

test.each([
  [' example.com/a ', 'https://example.com/a'],
  ['example.com:8080', 'https://example.com:8080'],
  ['HTTP://example.com', 'HTTP://example.com'],
  ['javascript:x.y()', undefined],
  ['two words', undefined],
])('the link %j is read as %s', (address, read) => {
  expect(linkInput.safeParse({ address }).data?.address).toBe(read);
});
