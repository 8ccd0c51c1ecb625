import { useMutation } from '@tanstack/react-query';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { useTranslation } from 'react-i18next';

import { call } from '@/services/api';
import { ApiFailure, failureText, hintText } from '@/services/failure';
import { toast } from '@/services/toast';

import { compressPicture } from '../compressPicture';

interface Options {
  /** How many more the post can hold. */
  room: number;
  onStored: (path: string) => void;
  onDenied: () => void;
}

export function useAddPictures({ room, onStored, onDenied }: Options): {
  pick: () => void;
  uploading: boolean;
} {
  const { t } = useTranslation();
  const refuseMore = (): void => toast.error(hintText('too_many_pictures'));
  const showFailure = (error: unknown): void =>
    toast.error(
      error instanceof ApiFailure ? failureText(error) : t('refusals.picture_unreadable')
    );

  const upload = useMutation({
    async mutationFn(uris: string[]) {
      for (const uri of uris) {
        // One unreadable file does not hold back the others.
        const base64 = await compressPicture(uri).catch(showFailure);
        if (base64) onStored((await call('uploadPicture', { body: { base64 } })).path);
      }
    },
    onError: showFailure,
  });

  async function pick(): Promise<void> {
    if (room <= 0) return refuseMore();
    if (!(await requestMediaLibraryPermissionsAsync()).granted) return onDenied();
    const { assets } = await launchImageLibraryAsync({
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: room,
    });
    if (!assets) return;
    // A browser's file dialog knows no limit.
    if (assets.length > room) refuseMore();
    upload.mutate(assets.slice(0, room).map(({ uri }) => uri));
  }

  return { pick: () => void pick().catch(showFailure), uploading: upload.isPending };
}
