import {
  useCreateService,
  useDeleteService,
  useOwnServices,
  useUpdateService,
} from '@/api/business';
import { selectTranslation } from '@/components/BilingualField';
import { askConfirmation } from '@/components/Dialog';
import { PendingScreen } from '@/components/PendingScreen';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { BusinessGate } from './components/BusinessGate';
import { MissingRecordScreen } from './components/MissingRecordScreen';
import { getDefaultServiceKind, ServiceForm } from './forms/ServiceForm';
import { useCloseEditor } from './useCloseEditor';

export function AddServiceScreen() {
  const title = t('services.add');
  const createService = useCreateService();
  const closeEditor = useCloseEditor();
  return (
    <BusinessGate title={title}>
      {({ listing }) => (
        <ServiceForm
          defaultKind={getDefaultServiceKind(listing.category)}
          frame={{ title }}
          onSave={(body) => createService.mutateAsync({ body }).then(() => closeEditor())}
        />
      )}
    </BusinessGate>
  );
}

export function EditServiceScreen({ route }: ScreenProps<'EditService'>) {
  const title = t('services.edit');
  const path = { id: route.params.id };
  const servicesQuery = useOwnServices();
  const updateService = useUpdateService();
  const deleteService = useDeleteService();
  const closeEditor = useCloseEditor();
  if (!servicesQuery.data) return <PendingScreen title={title} query={servicesQuery} />;
  const service = servicesQuery.data.items.find(({ id }) => id === path.id);
  if (!service) return <MissingRecordScreen title={title} />;

  const confirmDeletion = async () => {
    const isConfirmed = await askConfirmation({
      title: t('services.deleteTitle', { name: selectTranslation(service.title) }),
      message: t('services.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteService.mutate({ path }, { onSuccess: () => closeEditor(t('services.deleted')) });
  };
  const deleteAction = {
    label: t('services.delete'),
    isLoading: deleteService.isPending || deleteService.isSuccess,
    onPress: confirmDeletion,
  };

  return (
    <ServiceForm
      service={service}
      frame={{ title, deleteAction }}
      onSave={(body) => updateService.mutateAsync({ path, body }).then(() => closeEditor())}
    />
  );
}
