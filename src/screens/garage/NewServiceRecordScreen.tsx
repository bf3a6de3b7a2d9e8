import type { ReactElement } from 'react';
import { ServiceForm } from '../../features/service/ServiceForm';
import type { ScreenProps } from '../../navigation/routes';

export function NewServiceRecordScreen({ route }: ScreenProps<'NewServiceRecord'>): ReactElement {
  return <ServiceForm machine={route.params} />;
}
