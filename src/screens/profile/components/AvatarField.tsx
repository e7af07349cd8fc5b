import { useEffect } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { Media, Profile } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';

import { UploadTile } from '../../media/UploadTile';
import { useMediaPicker } from '../../media/useMediaPicker';
import { useUploadQueue } from '../../media/useUploadQueue';

const AVATAR_SIZE = 120;

interface AvatarFieldProps {
  person: Profile;
  value: Media | null;
  onChange: (avatar: Media | null) => void;
  onBusyChange: (isBusy: boolean) => void;
}

export function AvatarField({ person, value, onChange, onBusyChange }: AvatarFieldProps) {
  const { uploads, addFiles, removeUpload, retryUpload } = useUploadQueue(onChange);
  const { pickMedia, pickerSheet } = useMediaPicker({ kinds: ['photo'], onPick: addFiles });
  const [upload] = uploads;
  const isBusy = upload !== undefined;
  useEffect(() => onBusyChange(isBusy), [isBusy, onBusyChange]);

  if (upload) {
    return (
      <View className="items-center gap-1 pt-4">
        <View style={{ width: AVATAR_SIZE }}>
          <UploadTile upload={upload} onRetry={() => retryUpload(upload.key)} />
        </View>
        <Button
          variant="text"
          size="small"
          label={t('media.cancelUpload')}
          onPress={() => removeUpload(upload.key)}
        />
        {Boolean(upload.error) && (
          <View className="self-stretch">
            <Notice tone="danger" message={getErrorMessage(upload.error)} />
          </View>
        )}
      </View>
    );
  }
  return (
    <View className="items-center gap-1 pt-4">
      <Touchable
        label={t('profile.choosePhoto')}
        onPress={pickMedia}
        className="rounded-full border border-border bg-surface p-1"
      >
        <Avatar person={{ ...person, avatar: value }} size={AVATAR_SIZE} />
        <View className="absolute bottom-0 end-0 h-10 w-10 items-center justify-center rounded-full border-[3px] border-screen bg-button">
          <Icon name="camera" size={18} color="onButton" />
        </View>
      </Touchable>
      <Button
        variant={value ? 'dangerText' : 'text'}
        size="small"
        label={t(value ? 'profile.removePhoto' : 'media.add.photo')}
        onPress={value ? () => onChange(null) : pickMedia}
      />
      {pickerSheet}
    </View>
  );
}
