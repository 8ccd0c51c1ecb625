import { linkInput, MAX_POST_PICTURES } from '@group-savings/core';
import { Image } from '@tiptap/extension-image';
import { EditorContent, useEditor } from '@tiptap/react';
import type { ChainedCommands } from '@tiptap/react';
import { StarterKit } from '@tiptap/starter-kit';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, hintText, PicturePicker, toast } from '../../kit';

import './social.css';

/** Only the formats that the server keeps. */
const EXTENSIONS = [
  StarterKit.configure({
    blockquote: false,
    code: false,
    codeBlock: false,
    horizontalRule: false,
    strike: false,
    underline: false,
    link: { openOnClick: false, defaultProtocol: 'https' },
    heading: { levels: [2] },
  }),
  Image.extend({ parseHTML: () => [{ tag: 'img[src^="/pictures/"]' }], addInputRules: () => [] }),
];

const FORMATS = ['heading', 'bold', 'bulletList', 'orderedList', 'link'] as const;

export function BodyField({ name, label }: { name: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ name }).field;
  const editor = useEditor({
    extensions: EXTENSIONS,
    content: value,
    shouldRerenderOnTransaction: true,
    editorProps: { attributes: { class: 'post-body', role: 'textbox', 'aria-label': label } },
    onUpdate: (update) => onChange(update.editor.getHTML()),
  });

  function toggleLink(chain: ChainedCommands): ChainedCommands {
    if (editor.isActive('link')) return chain.unsetLink();
    const address = prompt(t('social.articles.address'));
    const href = linkInput.safeParse({ address }).data?.address;
    if (address && !href) toast.error(hintText('link'));
    return href ? chain.setLink({ href }) : chain;
  }

  const toggles: Record<(typeof FORMATS)[number], typeof toggleLink> = {
    heading: (chain) => chain.toggleHeading({ level: 2 }),
    bold: (chain) => chain.toggleBold(),
    bulletList: (chain) => chain.toggleBulletList(),
    orderedList: (chain) => chain.toggleOrderedList(),
    link: toggleLink,
  };

  return (
    <Field name={name} label={label}>
      {() => (
        <>
          <div className="row">
            {FORMATS.map((format) => (
              <button
                key={format}
                type="button"
                className="chip"
                aria-pressed={editor.isActive(format)}
                onClick={() => toggles[format](editor.chain().focus()).run()}>
                {t(`social.articles.formats.${format}`)}
              </button>
            ))}
            <PicturePicker
              room={MAX_POST_PICTURES}
              onStored={(src) =>
                editor.commands.insertContentAt(editor.state.selection.to, {
                  type: 'image',
                  attrs: { src },
                })
              }
            />
          </div>
          <EditorContent editor={editor} />
        </>
      )}
    </Field>
  );
}
