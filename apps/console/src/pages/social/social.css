.post-body {
  overflow-wrap: anywhere;
}
.post-body > * + * {
  margin-block: 12px 0;
}
.post-body img {
  display: block;
  max-height: 360px;
  border-radius: 12px;
}
.post-body[contenteditable] {
  min-height: 280px;
  padding: 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
}
.post-body .ProseMirror-selectednode {
  outline: 2px solid var(--brand);
}

/* Reversed, so that it opens on the newest message. */
.messages {
  display: flex;
  flex-direction: column-reverse;
  gap: 8px;
  max-height: 45vh;
  overflow-y: auto;
}
.messages > div {
  align-self: flex-start;
  max-width: 85%;
  padding: 8px 12px;
  border-radius: 16px;
  background: var(--well);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.messages > .ours {
  align-self: flex-end;
  background: var(--brand-soft);
}
