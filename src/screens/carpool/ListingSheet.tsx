import {
  CARPOOL_DIRECTIONS,
  carpoolListingSchema,
  isCarpoolOfferActive,
  MAX_CARPOOL_SEAT_COUNT,
  type CarpoolListingDetail,
  type CommunityEvent,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FieldGrid } from '../../components/forms/FieldGrid';
import { FormSheet } from '../../components/forms/FormSheet';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { useAppForm } from '../../hooks/useAppForm';
import { useFollowedMosques } from '../../hooks/useFollowedMosques';
import { useToday } from '../../hooks/useNow';
import { useWrite } from '../../hooks/useWrite';
import { saveListing } from '../../services/carpoolApi';
import { getDeviceTimeZone } from '../../utils/getDeviceTimeZone';
import { generateId } from '../../utils/generateId';
import { DestinationFields } from './DestinationFields';
import { createListingValues, toListingValues } from './listingFormValues';
import { listSeatOptions } from './listSeatOptions';
import { PhoneField } from './PhoneField';

interface ListingSheetProps {
  /** The listing to edit. Without it, `organizationId` and `event` prefill a new one. */
  listing?: CarpoolListingDetail;
  organizationId?: string;
  event?: CommunityEvent;
  onClose: () => void;
}

export function ListingSheet({
  listing,
  organizationId,
  event,
  onClose,
}: ListingSheetProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const [firstMosque] = useFollowedMosques();
  const today = useToday(firstMosque?.timetable.timeZone ?? getDeviceTimeZone());
  const [listingId] = useState(() => listing?.id ?? generateId());
  const hasActiveOffers = listing?.offers.some(isCarpoolOfferActive) ?? false;

  const form = useAppForm({
    schema: carpoolListingSchema,
    defaultValues: listing
      ? toListingValues(listing)
      : createListingValues(today, organizationId ?? firstMosque?.id, event),
    async onSubmit(input) {
      await sendWrite(
        saveListing(listingId, input),
        listing ? t('common.saved') : t('carpool.form.posted'),
      );
      onClose();
    },
  });
  const direction = useWatch({ control: form.control, name: 'direction' });

  return (
    <FormSheet
      form={form}
      title={listing ? t('carpool.form.editTitle') : t('carpool.add')}
      submitLabel={listing ? undefined : t('carpool.form.post')}
      onClose={onClose}
    >
      {!hasActiveOffers && (
        <>
          <SegmentedControl
            accessibilityLabel={t('carpool.add')}
            options={CARPOOL_DIRECTIONS.map(value => ({
              value,
              label: t(`carpool.${value}.choice`),
            }))}
            value={direction}
            onChange={value => form.setValue('direction', value, { shouldDirty: true })}
          />
          <DestinationFields form={form} />
        </>
      )}
      <TextField
        form={form}
        name="origin"
        icon="map-marker-outline"
        label={t('carpool.form.origin')}
        hint={t('carpool.form.originHint')}
      />
      <FieldGrid>
        <DateTimeField
          form={form}
          name="departureDate"
          mode="date"
          label={t('carpool.form.departureDate')}
        />
        <DateTimeField
          form={form}
          name="departureTime"
          mode="time"
          label={t('carpool.form.departureTime')}
        />
      </FieldGrid>
      <SelectField
        form={form}
        name="seatCount"
        appearance="chips"
        label={t(`carpool.${direction}.seats`)}
        options={listSeatOptions(MAX_CARPOOL_SEAT_COUNT)}
      />
      <TextField multiline form={form} name="note" label={t('carpool.form.note')} />
      <PhoneField form={form} name="phone" />
    </FormSheet>
  );
}
