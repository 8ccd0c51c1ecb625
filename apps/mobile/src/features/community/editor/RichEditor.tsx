'use dom';

import type { Palette } from '@group-savings/core';
import { Editor } from '@tiptap/core';
import type { DOMImperativeFactory, DOMProps } from 'expo/dom';
import { useDOMImperativeHandle } from 'expo/dom';
import type { ReactNode, Ref } from 'react';
import { useEffect, useRef } from 'react';

import { pictureFormat, TEXT_FORMATS } from './formats';
import { editorStyles } from './styles';

const FORMATS = ['bold', 'bulletList', 'orderedList', 'link'] as const;

export type Format = (typeof FORMATS)[number];

export type Edit =
  | { toggle: Format }
  | { link: string }
  /** The path of an uploaded picture. */
  | { picture: string };

export interface EditorHandle {
  apply: (edit: Edit) => void;
}

interface Props {
  ref: Ref<EditorHandle>;
  /** Read only when the page loads: writing it back would break a Hangul syllable being composed. */
  startingHtml: string;
  label: string;
  removePictureLabel: string;
  origin: string;
  palette: Palette;
  fontScale: number;
  onChange: (html: string) => void;
  onFormats: (atCursor: Format[]) => void;
  dom?: DOMProps;
}

function applyEdit(editor: Editor, edit: Edit): void {
  // Tiptap's own focus command waits a frame, and would miss a key pressed meanwhile.
  editor.view.focus();
  const { empty, to } = editor.state.selection;
  const chain = editor.chain();
  if ('picture' in edit) {
    const picture = { type: 'picture', attrs: { src: edit.picture } };
    chain.insertContentAt(to, [picture, { type: 'paragraph' }]);
  } else if ('link' in edit) {
    const attrs = { href: edit.link };
    if (empty)
      chain.insertContent({ type: 'text', text: edit.link, marks: [{ type: 'link', attrs }] });
    else chain.setMark('link', attrs);
  } else if (edit.toggle === 'bold') chain.toggleMark('bold');
  else if (edit.toggle === 'link') chain.unsetMark('link', { extendEmptyMarkRange: true });
  else chain.toggleList(edit.toggle, 'listItem');
  chain.scrollIntoView().run();
}

/** Runs in a WebView on phones, and in the page itself on the web. */
export default function RichEditor({ ref, ...props }: Props): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const editor = useRef<Editor>(null);
  const latest = useRef(props);

  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    const { startingHtml, label, origin, removePictureLabel } = latest.current;
    editor.current = new Editor({
      element: frame.current,
      content: startingHtml,
      extensions: [...TEXT_FORMATS, pictureFormat(origin, removePictureLabel)],
      editorProps: {
        attributes: { role: 'textbox', 'aria-multiline': 'true', 'aria-label': label },
      },
      onUpdate: ({ editor: now }) => latest.current.onChange(now.isEmpty ? '' : now.getHTML()),
      onTransaction: ({ editor: now }) =>
        latest.current.onFormats(FORMATS.filter((format) => now.isActive(format))),
    });
    return () => editor.current?.destroy();
  }, []);

  useDOMImperativeHandle(
    ref as unknown as Ref<DOMImperativeFactory>,
    () => ({ apply: (edit) => editor.current && applyEdit(editor.current, edit as Edit) }),
    []
  );

  return (
    <>
      <style>{editorStyles(props.palette, props.fontScale)}</style>
      <div ref={frame} className="post-editor" />
    </>
  );
}
