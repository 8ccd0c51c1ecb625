import { MAX_POST_PICTURES, postInput } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, useWindowDimensions, View } from 'react-native';

import {
  Button,
  ConfirmSheet,
  FieldFrame,
  IconButton,
  Screen,
  Skeleton,
  Text,
  TextField,
  useField,
  VerifyFirst,
} from '@/components';
import { useMe, usePalette, useShapeForm, useWrite } from '@/hooks';
import { serverAddress } from '@/services/address';

import { clearDraft, useDraft } from '../draft';
import type { Edit, EditorHandle, Format } from '../editor/RichEditor';
import RichEditor from '../editor/RichEditor';
import { useAddPictures } from '../hooks/useAddPictures';

import { FormatButtons } from './FormatButtons';

const WEB_VIEW = {
  hideKeyboardAccessoryView: true,
  keyboardDisplayRequiresUserAction: false,
  contentInsetAdjustmentBehavior: 'never',
} as const;

function DraftForm({ onDiscard }: { onDiscard: () => void }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const editor = useRef<EditorHandle>(null);
  const [formats, setFormats] = useState<Format[]>([]);
  const [asking, setAsking] = useState<'discard' | 'photoAccess'>();
  const close = (): void => setAsking(undefined);
  const apply = (edit: Edit): void => editor.current?.apply(edit);

  const form = useShapeForm(postInput, useDraft.getState());
  const body = useField(form.control, 'bodyHtml');
  const written = useDraft(({ title, bodyHtml }) => title + bodyHtml !== '');
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => useDraft.setState(values),
      }),
    [form]
  );

  const pictureCount = body.value.split('<img ').length - 1;
  const pictures = useAddPictures({
    room: MAX_POST_PICTURES - pictureCount,
    onStored: (picture) => apply({ picture }),
    onDenied: () => setAsking('photoAccess'),
  });
  const publish = useWrite('createPost', {
    form,
    refreshes: ['listPosts'],
    onSuccess: ({ id }) => {
      clearDraft();
      router.replace(`/community/${id}`);
    },
  });

  return (
    <Screen
      scroll={false}
      title={t('community.write.action')}
      action={{
        icon: 'trash-can-outline',
        label: t('community.write.discard'),
        disabled: !written,
        onPress: () => setAsking('discard'),
      }}
      footer={
        <View className="-ml-2 flex-row flex-wrap items-center">
          <FormatButtons atCursor={formats} onEdit={apply} />
          <IconButton
            icon="image-outline"
            tone="ink"
            label={t('community.write.addPictures')}
            disabled={publish.disabled || pictures.uploading}
            onPress={pictures.pick}
          />
          <View className="grow pl-2">
            <Button
              compact
              label={t('community.write.publish')}
              write={publish}
              disabled={pictures.uploading}
              onPress={form.handleSubmit((post) => publish.send({ body: post }))}
            />
          </View>
        </View>
      }>
      <View className="flex-1 gap-1 px-4 py-2">
        <TextField control={form.control} name="title" label={t('community.write.title')} />
        <Text aria-hidden bold variant="label" tone="subtle" className="mt-1">
          {t('community.write.body')}
        </Text>
        <View
          className={`flex-1 overflow-hidden rounded-xl border bg-card web:focus-within:border-brand ${body.error ? 'border-late' : 'border-outline'}`}>
          <RichEditor
            ref={editor}
            dom={WEB_VIEW}
            startingHtml={body.value}
            label={t('community.write.body')}
            removePictureLabel={t('community.write.removePicture')}
            origin={serverAddress('')}
            palette={palette}
            fontScale={fontScale}
            onChange={body.onChange}
            onFormats={setFormats}
          />
        </View>
        <FieldFrame
          error={body.error}
          hint={t(pictures.uploading ? 'community.write.uploading' : 'community.write.kept', {
            pictures: pictureCount,
            limit: MAX_POST_PICTURES,
          })}
        />
      </View>

      <ConfirmSheet
        danger
        open={asking === 'discard'}
        onClose={close}
        title={t('community.write.discardTitle')}
        body={t('community.cannotUndo')}
        confirmLabel={t('common.delete')}
        onConfirm={onDiscard}
      />
      <ConfirmSheet
        open={asking === 'photoAccess'}
        onClose={close}
        title={t('community.write.denied.title')}
        body={t('community.write.denied.body')}
        confirmLabel={t('community.write.denied.action')}
        onConfirm={() => Linking.openSettings().finally(close)}
      />
    </Screen>
  );
}

export function WritePost(): ReactNode {
  const { t } = useTranslation();
  const unverified = useMe().data?.verified === false;
  const draftRead = useSyncExternalStore(
    useDraft.persist.onFinishHydration,
    useDraft.persist.hasHydrated
  );
  const [draftNumber, setDraftNumber] = useState(0);

  function startAfresh(): void {
    clearDraft();
    setDraftNumber(draftNumber + 1);
  }

  if (draftRead && !unverified) return <DraftForm key={draftNumber} onDiscard={startAfresh} />;
  return (
    <Screen title={t('community.write.action')}>
      <VerifyFirst reason={t('community.membersOnly')}>
        <Skeleton />
      </VerifyFirst>
    </Screen>
  );
}
