import { carpoolOfferSchema, type CarpoolListing, type CarpoolOffer } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/forms/FormSheet';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useWrite } from '../../hooks/useWrite';
import { saveOffer } from '../../services/carpoolApi';
import { generateId } from '../../utils/generateId';
import { joinDetails } from '../../utils/joinDetails';
import { listSeatOptions } from './listSeatOptions';
import { PhoneField } from './PhoneField';

interface OfferSheetProps {
  listing: CarpoolListing;
  /** The user's pending offer, to edit it. */
  offer: CarpoolOffer | undefined;
  onClose: () => void;
}

export function OfferSheet({ listing, offer, onClose }: OfferSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const sendWrite = useWrite();
  const [offerId] = useState(() => offer?.id ?? generateId());
  const { direction, remainingSeatCount } = listing;
  // A pending offer can be for more seats than are now left.
  const maxSeatCount = Math.max(remainingSeatCount, offer?.seatCount ?? 1);

  const form = useAppForm({
    schema: carpoolOfferSchema,
    defaultValues: {
      seatCount: offer?.seatCount ?? (direction === 'request' ? remainingSeatCount : 1),
      note: offer?.note ?? '',
      phone: offer?.contact?.phone ?? '',
    },
    errorFields: { CARPOOL_NOT_ENOUGH_SEATS: 'seatCount' },
    async onSubmit(input) {
      await sendWrite(saveOffer(listing, offerId, input), t('carpool.replies.sent'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(`carpool.${direction}.reply`)}
      subtitle={joinDetails(listing.ownerName, formatInstant(listing.departsAt, listing.timeZone))}
      submitLabel={t('carpool.replies.send')}
      onClose={onClose}
    >
      {maxSeatCount > 1 && (
        <SelectField
          form={form}
          name="seatCount"
          appearance="chips"
          label={t(`carpool.${direction === 'offer' ? 'request' : 'offer'}.seats`)}
          options={listSeatOptions(maxSeatCount)}
        />
      )}
      <TextField multiline form={form} name="note" label={t('carpool.form.note')} />
      <PhoneField form={form} name="phone" />
    </FormSheet>
  );
}
