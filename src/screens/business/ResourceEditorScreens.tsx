import {
  useCreateResource,
  useRemoveResource,
  useResources,
  useUpdateResource,
} from '@/api/business';
import { selectTranslation } from '@/components/BilingualField';
import { askConfirmation } from '@/components/Dialog';
import { PendingScreen } from '@/components/PendingScreen';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { BusinessGate } from './components/BusinessGate';
import { MissingRecordScreen } from './components/MissingRecordScreen';
import { ResourceForm } from './forms/ResourceForm';
import { suggestRoomName } from './roomNames';
import { useCloseEditor } from './useCloseEditor';
import { useEditResult } from './useEditResult';

export function AddResourceScreen({ route }: ScreenProps<'AddResource'>) {
  const kind = route.params?.kind === 'room' ? 'room' : 'staff';
  const title = t(`team.${kind}.add`);
  const resourcesQuery = useResources();
  const createResource = useCreateResource();
  const closeEditor = useCloseEditor();
  if (!resourcesQuery.data) return <PendingScreen title={title} query={resourcesQuery} />;
  const name = kind === 'room' ? suggestRoomName(resourcesQuery.data.items) : {};
  return (
    <BusinessGate title={title}>
      {({ listing }) => (
        <ResourceForm
          frame={{ title }}
          resource={{ kind, name, hours: null }}
          openingHours={listing.hours}
          onSave={(body) => createResource.mutateAsync({ body }).then(() => closeEditor())}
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
    if (!isConfirmed) return;
    removeResource.mutate(
      { path },
      { onSuccess: (result) => finishEdit(result, t('team.removed')) },
    );
  };
  const deleteAction = {
    label: t(`team.${resource.kind}.remove`),
    isLoading: removeResource.isPending || removeResource.isSuccess,
    onPress: confirmRemoval,
  };

  return (
    <BusinessGate title={name}>
      {({ listing }) => (
        <ResourceForm
          frame={{ title: name, deleteAction }}
          resource={resource}
          openingHours={listing.hours}
          onSave={(body) => updateResource.mutateAsync({ path, body }).then(finishEdit)}
        />
      )}
    </BusinessGate>
  );
}
