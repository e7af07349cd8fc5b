import {
  useCreateResource,
  useRemoveResource,
  useResources,
  useUpdateResource,
} from '@/api/business';
import { selectTranslation } from '@/components/BilingualField';
import { Button } from '@/components/Button';
import { askConfirmation } from '@/components/Dialog';
import { PendingScreen } from '@/components/PendingScreen';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { BusinessGate } from './components/BusinessGate';
import { MissingRecordScreen } from './components/MissingRecordScreen';
import { ResourceForm } from './forms/ResourceForm';
import { useEditResult } from './useEditResult';

function suggestRoomName(number: number) {
  return {
    ar: t('team.roomName', { number, locale: 'ar' }),
    en: t('team.roomName', { number, locale: 'en' }),
  };
}

export function AddResourceScreen({ route }: ScreenProps<'AddResource'>) {
  const kind = route.params?.kind === 'room' ? 'room' : 'staff';
  const title = t(`team.${kind}.add`);
  const createResource = useCreateResource();
  const { finishEdit } = useEditResult();
  return (
    <BusinessGate title={title}>
      {({ listing, roomCount }) => (
        <ResourceForm
          title={title}
          resource={{
            kind,
            name: kind === 'room' ? suggestRoomName(roomCount + 1) : {},
            hours: null,
          }}
          openingHours={listing.hours}
          onSave={(body) => createResource.mutateAsync({ body }).then(() => finishEdit())}
        />
      )}
    </BusinessGate>
  );
}

export function EditResourceScreen({ route }: ScreenProps<'EditResource'>) {
  const path = { id: route.params.id };
  const resourcesQuery = useResources();
  const updateResource = useUpdateResource();
  const removeResource = useRemoveResource();
  const { finishEdit, resultScreen } = useEditResult();
  if (resultScreen) return resultScreen;
  if (!resourcesQuery.data) {
    return <PendingScreen title={t('team.title')} query={resourcesQuery} />;
  }
  const resource = resourcesQuery.data.items.find(({ id }) => id === path.id);
  if (!resource) return <MissingRecordScreen title={t('team.title')} />;
  const name = selectTranslation(resource.name);

  const confirmRemoval = async () => {
    const isConfirmed = await askConfirmation({
      title: t('team.removeTitle', { name }),
      message: t('team.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeResource.mutate({ path }, { onSuccess: finishEdit });
  };

  return (
    <BusinessGate title={name}>
      {({ listing }) => (
        <ResourceForm
          title={name}
          resource={resource}
          openingHours={listing.hours}
          onSave={(body) => updateResource.mutateAsync({ path, body }).then(finishEdit)}
        >
          <Button
            variant="dangerText"
            label={t(`team.${resource.kind}.remove`)}
            isLoading={removeResource.isPending}
            onPress={confirmRemoval}
          />
        </ResourceForm>
      )}
    </BusinessGate>
  );
}
