import type { Control } from 'react-hook-form';

import type { ClientFormValues, ClientProfile } from '@/lib/domain/client-form';

/** The props of a field of the client editor. */
export interface ClientFormFieldProps {
  control: Control<ClientFormValues, unknown, ClientProfile>;
}
