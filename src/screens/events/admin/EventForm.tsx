import {
  EVENT_SCOPES,
  eventSchema,
  isEventActive,
  toEventSchedule,
  type CommunityEvent,
  type EventFormValues,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Notice } from '../../../components/common/Notice';
import { FormScreen } from '../../../components/forms/FormScreen';
import { SelectField } from '../../../components/forms/SelectField';
import { TextField } from '../../../components/forms/TextField';
import { Column, Row } from '../../../components/layout/Flex';
import { useAppForm } from '../../../hooks/useAppForm';
import { useMembership } from '../../../hooks/useCurrentUser';
import { useWrite } from '../../../hooks/useWrite';
import { useGoBack } from '../../../navigation/useAppNavigation';
import { useAppServices } from '../../../platform/appServices';
import { saveEvent } from '../../../services/eventAdminApi';
import { generateId } from '../../../utils/generateId';
import { EventPreview } from './EventPreview';
import { EventScheduleFields } from './EventScheduleFields';
import { EventVenueFields } from './EventVenueFields';

const PREVIEW_WIDTH = 360;
/** A narrower window would clip the time fields beside the preview. */
const PREVIEW_MIN_WINDOW_WIDTH = 1280;

const BLANK_VALUES: EventFormValues = {
  title: '',
  description: '',
  venue: '',
  position: null,
  startDate: '',
  startTime: '',
  endDate: null,
  endTime: '',
  isWeekly: false,
  repeatUntilDate: null,
  scope: 'occurrence',
};

interface EventFormProps {
  organizationId: string;
  /** The event to edit or, if it has ended or is cancelled, to copy. */
  event?: CommunityEvent;
}

function toFormValues(event: CommunityEvent, isEditing: boolean): EventFormValues {
  const { title, description, venue, latitude, longitude } = event;
  const { startDate, endDate, ...times } = toEventSchedule(event, event.timeZone);
  return {
    ...BLANK_VALUES,
    ...times,
    ...(isEditing && { startDate, endDate }),
    title,
    description,
    venue,
    position: event.isOffSite ? { latitude, longitude } : null,
  };
}

export function EventForm({ organizationId, event }: EventFormProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useAppServices();
  const { organizationName, listingStatus, timeZone } = useMembership(organizationId);
  const hasPreview = useWindowDimensions().width >= PREVIEW_MIN_WINDOW_WIDTH;
  const goBack = useGoBack();
  const sendWrite = useWrite();
  const [eventId] = useState(() =>
    event && isEventActive(event, clock.getNow()) ? event.id : generateId(),
  );
  const isEditing = event?.id === eventId;
  const mode = isEditing ? 'edit' : 'new';

  const form = useAppForm({
    schema: eventSchema,
    defaultValues: event ? toFormValues(event, isEditing) : BLANK_VALUES,
    async onSubmit(input) {
      await sendWrite(saveEvent(organizationId, eventId, input), t(`events.form.${mode}Saved`));
      goBack();
    },
  });

  const deliveryNotice = (
    <Notice
      icon="bell-outline"
      message={
        listingStatus === 'listed' ? t(`events.form.${mode}Notice`) : t('events.manage.notListed')
      }
    />
  );

  return (
    <FormScreen
      form={form}
      isNarrow={!hasPreview}
      title={t(`events.form.${mode}Title`)}
      subtitle={organizationName}
      submitLabel={t(`events.form.${mode}Submit`)}
    >
      <Row align="flex-start" gap={32}>
        <Column isExpanded>
          {isEditing && event?.isWeekly && (
            <SelectField
              form={form}
              name="scope"
              appearance="chips"
              label={t('events.form.scope')}
              options={EVENT_SCOPES.map(value => ({
                value,
                label: t(`events.form.scopes.${value}`),
              }))}
            />
          )}
          <TextField
            form={form}
            name="title"
            label={t('events.form.title')}
            placeholder={t('events.form.titlePlaceholder')}
          />
          <EventScheduleFields form={form} timeZone={timeZone} canRepeat={!isEditing} />
          <EventVenueFields form={form} organizationId={organizationId} />
          <TextField
            multiline
            form={form}
            name="description"
            label={t('events.form.description')}
            placeholder={t('events.form.descriptionPlaceholder')}
          />
          {!hasPreview && deliveryNotice}
        </Column>
        {hasPreview && (
          <Column style={{ width: PREVIEW_WIDTH }}>
            <EventPreview form={form} organizationName={organizationName} />
            {deliveryNotice}
          </Column>
        )}
      </Row>
    </FormScreen>
  );
}
