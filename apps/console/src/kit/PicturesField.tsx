import { MAX_PICTURE_BASE64_LENGTH, storedPictureSize } from '@group-savings/core';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { call, failureText } from '../services/api';
import { toast } from '../services/toast';

import { Button } from './controls';
import { Field } from './fields';

/** Halves a picture until the server would take it. */
function fittedDataUrl(picture: ImageBitmap, size = storedPictureSize(picture)): string {
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(picture, 0, 0, canvas.width, canvas.height);
  const dataUrl = canvas.toDataURL('image/webp', 0.9);
  return dataUrl.length <= MAX_PICTURE_BASE64_LENGTH
    ? dataUrl
    : fittedDataUrl(picture, storedPictureSize(size, 0.5));
}

interface PickerProps {
  /** How many more may be added. */
  room: number;
  onStored: (path: string) => void;
  id?: string;
}

export function PicturePicker({ room, onStored, id }: PickerProps): ReactNode {
  const { t } = useTranslation();
  const input = useRef<HTMLInputElement>(null);
  const upload = useMutation({
    async mutationFn(files: File[]) {
      if (files.length > room) toast.error(t('social.pictures.room', { room }));
      for (const file of files.slice(0, room)) {
        const base64 = fittedDataUrl(await createImageBitmap(file));
        onStored((await call('uploadOperatorPicture', { body: { base64 } })).path);
      }
    },
    onError: (error) =>
      toast.error(
        error instanceof DOMException ? t('refusals.picture_unreadable') : failureText(error)
      ),
  });

  return (
    <>
      <input
        hidden
        multiple
        ref={input}
        id={id}
        type="file"
        accept="image/*"
        onChange={({ target }) => {
          upload.mutate(Array.from(target.files ?? []));
          target.value = '';
        }}
      />
      <Button
        label={t(upload.isPending ? 'social.pictures.adding' : 'social.pictures.add')}
        disabled={upload.isPending || room <= 0}
        onClick={() => input.current?.click()}
      />
    </>
  );
}

interface FieldProps {
  name: string;
  label: string;
  hint?: string;
  max?: number;
}

/** Holds the paths of uploaded pictures. */
export function PicturesField({ max = Infinity, ...field }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const { getValues } = useFormContext<Record<string, string[] | undefined>>();
  const { value, onChange } = useController({ name: field.name }).field;
  const paths: string[] = value ?? [];

  return (
    <Field {...field}>
      {({ id }) => (
        <div className="row">
          {paths.map((path, index) => (
            <span key={path} className="row">
              <img className="thumbnail" src={path} alt="" />
              <Button
                variant="text"
                label={t('social.pictures.remove', { number: index + 1 })}
                onClick={() => onChange(paths.filter((kept) => kept !== path))}
              />
            </span>
          ))}
          <PicturePicker
            id={id}
            room={max - paths.length}
            onStored={(path) => onChange([...(getValues(field.name) ?? []), path])}
          />
        </div>
      )}
    </Field>
  );
}
