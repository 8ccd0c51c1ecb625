import { linkInput } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { ConfirmSheet, Icon, TextField } from '@/components';
import { useShapeForm } from '@/hooks';

import type { Edit, Format } from '../editor/RichEditor';

const BUTTONS = [
  { format: 'bold', icon: 'format-bold' },
  { format: 'bulletList', icon: 'format-list-bulleted' },
  { format: 'orderedList', icon: 'format-list-numbered' },
  { format: 'link', icon: 'link-variant' },
] as const;

function LinkSheet({
  onEdit,
  onClose,
}: {
  onEdit: (edit: Edit) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useShapeForm(linkInput, { address: '' });
  const submit = form.handleSubmit(({ address }) => {
    onClose();
    onEdit({ link: address });
  });
  return (
    <ConfirmSheet
      open
      title={t('community.write.formats.link')}
      confirmLabel={t('community.write.addLink')}
      onConfirm={submit}
      onClose={onClose}>
      <TextField
        autoFocus
        control={form.control}
        name="address"
        label={t('community.write.address')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => submit()}
      />
    </ConfirmSheet>
  );
}

interface Props {
  atCursor: Format[];
  onEdit: (edit: Edit) => void;
}

export function FormatButtons({ atCursor, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const [linking, setLinking] = useState(false);
  return (
    <>
      {BUTTONS.map(({ format, icon }) => {
        const on = atCursor.includes(format);
        return (
          <Pressable
            key={format}
            role="checkbox"
            aria-label={t(`community.write.formats.${format}`)}
            aria-checked={on}
            onPress={() =>
              format === 'link' && !on ? setLinking(true) : onEdit({ toggle: format })
            }
            className={`h-11 w-11 items-center justify-center rounded-xl active:opacity-60 ${on ? 'bg-brand' : 'bg-page'}`}>
            <Icon name={icon} tone={on ? 'on-brand' : 'ink'} size={24} />
          </Pressable>
        );
      })}
      {linking && <LinkSheet onEdit={onEdit} onClose={() => setLinking(false)} />}
    </>
  );
}
