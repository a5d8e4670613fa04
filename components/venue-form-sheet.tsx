import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { useAppStore, useFormatter } from '@/hooks/use-app-store';
import { useCloseLayer } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import type { Venue } from '@/lib/domain/records';
import { suggestVenueColour, venueFormSchema, type VenueFormValues } from '@/lib/domain/venues';
import { saveVenue } from '@/lib/store/venue-actions';

import { Sheet } from './overlays/sheet';
import { HuePicker } from './pickers/hue-picker';
import { Button } from './ui/button';
import { FormTextField } from './ui/form-text-field';

interface VenueFormSheetProps {
  /** Omit to create a venue. */
  venue?: Venue;
  onSaved?: (venueId: string) => void;
}

export function VenueFormSheet({ venue, onSaved }: VenueFormSheetProps): ReactElement {
  const store = useAppStore();
  const { t } = useFormatter();
  const close = useCloseLayer();
  const reportResult = useResultReport();
  const [venueId] = useState(() => venue?.id ?? store.services.random.createId());
  const { control, handleSubmit, formState } = useForm<VenueFormValues>({
    resolver: zodResolver(venueFormSchema),
    defaultValues: {
      name: venue?.name ?? '',
      colour: venue?.colour ?? suggestVenueColour(store.state.getState().dataset),
    },
  });

  async function saveValues(values: VenueFormValues): Promise<void> {
    if (!reportResult(await saveVenue(store, venueId, values))) return;
    close();
    onSaved?.(venueId);
  }

  return (
    <Sheet
      title={t(venue ? 'venues.edit' : 'venues.new')}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={t('common.save')} onPress={() => handleSubmit(saveValues)()} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('venues.name')}
        autoCapitalize="words"
        autoFocus={!venue}
      />
      <Controller
        control={control}
        name="colour"
        render={({ field }) => <HuePicker value={field.value} onChange={field.onChange} />}
      />
    </Sheet>
  );
}
