import { Extension, Mark, Node } from '@tiptap/core';
import type { Extensions } from '@tiptap/core';
import { gapCursor } from '@tiptap/pm/gapcursor';
import { history, redo, undo } from '@tiptap/pm/history';

// Declared here on Tiptap's core: Metro would bundle every unused format of its starter kit.

const tagged = (tag: string) => ({
  parseHTML: () => [{ tag }],
  renderHTML: () => [tag, 0] as const,
});

const list = (name: string, tag: string): Node =>
  Node.create({ name, group: 'block list', content: 'listItem+', ...tagged(tag) });

const listItem = Node.create({
  name: 'listItem',
  content: 'paragraph block*',
  defining: true,
  ...tagged('li'),
  addKeyboardShortcuts: () => ({
    Enter: ({ editor }) => editor.commands.splitListItem('listItem'),
  }),
});

const lineBreak = Node.create({
  name: 'lineBreak',
  group: 'inline',
  inline: true,
  selectable: false,
  parseHTML: () => [{ tag: 'br' }],
  renderHTML: () => ['br'],
  renderText: () => '\n',
  addKeyboardShortcuts: () => ({
    'Shift-Enter': ({ editor }) => editor.commands.insertContent({ type: 'lineBreak' }),
  }),
});

const bold = Mark.create({
  name: 'bold',
  parseHTML: () => [
    { tag: 'strong' },
    // Google Docs wraps whatever is copied in a <b> of normal weight.
    { tag: 'b', getAttrs: ({ style }) => style.fontWeight !== 'normal' && null },
    { style: 'font-weight', getAttrs: (weight) => /^(bold|[6-9]00)/.test(weight) && null },
  ],
  renderHTML: () => ['strong', 0],
  addKeyboardShortcuts: () => ({ 'Mod-b': ({ editor }) => editor.commands.toggleMark('bold') }),
});

const link = Mark.create({
  name: 'link',
  inclusive: false,
  keepOnSplit: false,
  addAttributes: () => ({ href: {} }),
  parseHTML: () => [{ tag: 'a[href^="https://" i]' }, { tag: 'a[href^="http://" i]' }],
  renderHTML: ({ HTMLAttributes }) => ['a', HTMLAttributes, 0],
});

const editing = Extension.create({
  name: 'editing',
  addProseMirrorPlugins: () => [history(), gapCursor()],
  addKeyboardShortcuts: () => ({
    'Mod-z': ({ editor }) => undo(editor.state, editor.view.dispatch),
    'Shift-Mod-z': ({ editor }) => redo(editor.state, editor.view.dispatch),
  }),
});

export const TEXT_FORMATS: Extensions = [
  Node.create({ name: 'doc', topNode: true, content: 'block+' }),
  Node.create({ name: 'paragraph', group: 'block', content: 'inline*', ...tagged('p') }),
  Node.create({ name: 'text', group: 'inline' }),
  list('bulletList', 'ul'),
  list('orderedList', 'ol'),
  listItem,
  lineBreak,
  link,
  bold,
  editing,
];

/** The body holds a picture's path. A phone's WebView needs the server's address to draw it. */
export function pictureFormat(origin: string, removeLabel: string): Node {
  return Node.create({
    name: 'picture',
    group: 'block',
    addAttributes: () => ({ src: {} }),
    parseHTML: () => [{ tag: 'img[src^="/pictures/"]' }],
    renderHTML: ({ HTMLAttributes }) => ['img', HTMLAttributes],
    addNodeView:
      () =>
      ({ editor, node, getPos }) => {
        const dom = document.createElement('figure');
        const image = Object.assign(new Image(), { src: origin + node.attrs.src, alt: '' });
        const remove = document.createElement('button');
        remove.textContent = '×';
        remove.setAttribute('aria-label', removeLabel);
        remove.onclick = () => {
          const from = getPos();
          if (from !== undefined) editor.commands.deleteRange({ from, to: from + node.nodeSize });
        };
        dom.append(image, remove);
        return { dom, stopEvent: ({ target }) => target === remove };
      },
  });
}
