import { useNavigation } from '@react-navigation/native';
import { savedViewSchema, type SavedView } from '../../../domain/records/personal';
import { useSchemaForm, type SchemaForm } from '../../components/form';
import { useNewId } from '../../hooks/records/useIds';
import { useSaveView } from '../../hooks/views/useViews';
import { CHANNELS } from '../../telemetry/channels';
import { newChart } from './chartDrafts';

const viewFormSchema = savedViewSchema.omit({ id: true });

export type ViewForm = SchemaForm<Omit<SavedView, 'id'>>;

export function useViewForm(view: SavedView | undefined): ViewForm {
  const navigation = useNavigation();
  const saveView = useSaveView();
  const newId = useNewId();
  return useSchemaForm({
    schema: viewFormSchema,
    defaultValues: {
      name: view?.name ?? '',
      charts: view?.charts ?? [newChart(CHANNELS.speed.key, [])],
    },
    onSubmit: (fields) => saveView.mutateAsync({ ...fields, id: view?.id ?? newId() }),
    onDone: navigation.goBack,
  });
}
