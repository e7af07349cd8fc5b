import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { Media } from '@/api/generated';
import { Field, type FieldProps } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { MenuSheet } from '@/components/MenuSheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';

import { getMediaLabel, MediaGrid, MediaGridCell, MediaTile } from './MediaTile';
import { MediaViewer } from './MediaViewer';
import { UploadTile } from './UploadTile';
import { getPickerTitle, useMediaPicker, type VisualKind } from './useMediaPicker';
import { useUploadQueue } from './useUploadQueue';

interface MediaGalleryFieldProps extends FieldProps {
  /** The first item is the cover. */
  value: Media[];
  onChange: (value: Media[]) => void;
  kinds: readonly VisualKind[];
  maxCount: number;
  /** Receives true while a picked file is uploading or failed, when Save would lose it. */
  onBusyChange?: (isBusy: boolean) => void;
}

export function MediaGalleryField({
  value,
  onChange,
  kinds,
  maxCount,
  onBusyChange,
  error,
  ...fieldProps
}: MediaGalleryFieldProps) {
  const [menuMedia, setMenuMedia] = useState<Media | null>(null);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const { uploads, addFiles, removeUpload, retryUpload } = useUploadQueue((media) =>
    onChange([...value, media]),
  );
  const remainingCount = maxCount - value.length - uploads.length;
  const picker = useMediaPicker({ kinds, maxCount: remainingCount, onPick: addFiles });
  const failedUpload = uploads.find((upload) => upload.error);
  const isBusy = uploads.length > 0;
  const excludeMedia = (media: Media) => value.filter((item) => item.id !== media.id);

  useEffect(() => {
    onBusyChange?.(isBusy);
  }, [isBusy, onBusyChange]);

  return (
    <Field {...fieldProps} error={failedUpload ? getErrorMessage(failedUpload.error) : error}>
      <MediaGrid>
        {value.map((media, index) => (
          <MediaGridCell key={media.id}>
            <MediaTile media={media} index={index} onPress={() => setMenuMedia(media)}>
              {index === 0 && maxCount > 1 && <CoverLabel />}
            </MediaTile>
            <RemoveButton
              label={t('media.removeItem', { item: getMediaLabel(media, index) })}
              onPress={() => onChange(excludeMedia(media))}
            />
          </MediaGridCell>
        ))}
        {uploads.map((upload) => (
          <MediaGridCell key={upload.key}>
            <UploadTile upload={upload} onRetry={() => retryUpload(upload.key)} />
            <RemoveButton
              label={t('media.cancelUpload')}
              onPress={() => removeUpload(upload.key)}
            />
          </MediaGridCell>
        ))}
        {remainingCount > 0 && (
          <MediaGridCell>
            <AddTile label={getPickerTitle(kinds)} onPress={picker.pickMedia} />
          </MediaGridCell>
        )}
      </MediaGrid>
      {picker.pickerSheet}
      {menuMedia && (
        <MenuSheet
          title={getMediaLabel(menuMedia, value.indexOf(menuMedia))}
          onClose={() => setMenuMedia(null)}
          options={[
            {
              label: t('media.view'),
              icon: 'expand-outline',
              onPress: () => setViewerIndex(value.indexOf(menuMedia)),
            },
            menuMedia !== value[0] && {
              label: t('media.makeCover'),
              icon: 'star-outline',
              onPress: () => onChange([menuMedia, ...excludeMedia(menuMedia)]),
            },
          ]}
        />
      )}
      {viewerIndex !== null && (
        <MediaViewer
          items={value}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </Field>
  );
}

interface TileButtonProps {
  label: string;
  onPress: () => void;
}

function AddTile({ label, onPress }: TileButtonProps) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className="aspect-square items-center justify-center gap-1 rounded-xl border-[1.5px] border-dashed border-link bg-selected p-2"
    >
      <Icon name="camera-outline" size={26} color="link" />
      <Text variant="caption" color="link" align="center" isStrong>
        {t('media.addShort')}
      </Text>
    </Touchable>
  );
}

function RemoveButton(props: TileButtonProps) {
  return (
    <Touchable {...props} className="absolute end-0 top-0 h-11 w-11 items-center justify-center">
      <View className="h-6 w-6 items-center justify-center rounded-full bg-scrim">
        <Icon name="close" size={16} color="white" />
      </View>
    </Touchable>
  );
}

function CoverLabel() {
  return (
    <View className="absolute start-1.5 top-2 rounded-full bg-surface px-2 py-0.5">
      <Text variant="caption" color="link" isStrong maxFontSizeMultiplier={1}>
        {t('media.cover')}
      </Text>
    </View>
  );
}
