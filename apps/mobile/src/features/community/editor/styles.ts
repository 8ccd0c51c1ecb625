import type { Palette } from '@group-savings/core';

/** A WebView has none of the app's styles. */
export function editorStyles(palette: Palette, fontScale: number): string {
  return `
    .post-editor { position: absolute; inset: 0; overflow-y: auto; }
    .post-editor .tiptap {
      box-sizing: border-box; min-height: 100%; padding: 12px 16px; outline: none;
      color: ${palette.ink}; font: ${fontScale}rem/1.5 -apple-system, Segoe UI, Roboto, Arial, sans-serif;
    }
    .post-editor p { margin: 0 0 8px; }
    .post-editor ul { list-style: disc; margin: 0; padding-left: 1.5em; }
    .post-editor ol { list-style: decimal; margin: 0; padding-left: 1.5em; }
    .post-editor a { color: ${palette.brand}; text-decoration: underline; pointer-events: none; }
    .post-editor figure { position: relative; width: fit-content; min-width: 52px; min-height: 52px;
      margin: 0 0 8px; }
    .post-editor img { display: block; max-width: 100%; max-height: 220px; border-radius: 12px; }
    .post-editor button {
      position: absolute; top: 4px; right: 4px; width: 44px; height: 44px; padding: 0; border: 0;
      border-radius: 22px; background: ${palette.ink}; color: ${palette.card}; font: 24px/1 system-ui;
    }
    .post-editor .ProseMirror-selectednode img { outline: 2px solid ${palette.brand}; }
    .post-editor .ProseMirror-gapcursor::after { border-color: ${palette.ink}; }
  `;
}
