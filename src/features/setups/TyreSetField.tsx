import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ChoiceField, type SchemaForm } from '../../components/form';
import { formatCount } from '../../helpers/format';
import { useAllEquipment } from '../../hooks/garage/useGarage';
import { useNewId } from '../../hooks/records/useIds';
import type { SetupSheet } from './setupFields';

export function TyreSetField({
  form,
  label,
}: {
  form: SchemaForm<SetupSheet>;
  label: string;
}): ReactElement {
  const navigation = useNavigation();
  const newId = useNewId();
  const { data: entries = [] } = useAllEquipment();
  const tyreSets = entries.flatMap(({ equipment: { id, name }, tyreUse }) =>
    tyreUse ? { value: id, label: name, detail: formatCount(tyreUse.lapCount, 'lap') } : [],
  );

  // A set that is added from here is chosen as soon as it has been saved.
  const [awaitedId, setAwaitedId] = useState<string | null>(null);
  const addedId = tyreSets.find(({ value }) => value === awaitedId)?.value;
  const { setValue } = form;
  useEffect(() => {
    if (addedId) setValue('tyreSetId', addedId, { shouldDirty: true });
  }, [addedId, setValue]);

  function addTyreSet(): void {
    const newTyreSetId = newId();
    setAwaitedId(newTyreSetId);
    navigation.navigate('EquipmentForm', { newTyreSetId });
  }

  return (
    <ChoiceField
      form={form}
      name="tyreSetId"
      label={label}
      options={[{ value: null, label: 'None' }, ...tyreSets]}
      add={{ label: 'Add a tyre set', onPress: addTyreSet }}
    />
  );
}
