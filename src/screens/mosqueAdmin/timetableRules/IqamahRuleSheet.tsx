import {
  getReplacedRuleKey,
  iqamahRuleSchema,
  replaceIqamahRule,
  type IqamahRule,
  type Prayer,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { NumberField } from '../../../components/forms/NumberField';
import { SelectField } from '../../../components/forms/SelectField';
import { useAppForm } from '../../../hooks/useAppForm';
import { useWrite } from '../../../hooks/useWrite';
import { writeIqamahRule } from '../../../services/timetableApi';
import { describeTimeField } from '../timetable/timetableTexts';
import type { AdminTimetable } from '../timetable/useAdminTimetable';
import { IqamahRulePreview } from './IqamahRulePreview';
import { useRemoveAction } from './useRemoveAction';

const NEW_RULE_VALUES = {
  kind: 'offset',
  offsetMinutes: 10,
  roundingMinutes: null,
  time: '',
} as const;

interface IqamahRuleSheetProps {
  admin: AdminTimetable;
  prayer: Prayer;
  /** Undefined adds a rule. */
  rule?: IqamahRule;
  onClose: () => void;
}

export function IqamahRuleSheet({ admin, prayer, rule, onClose }: IqamahRuleSheetProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const { organizationId, timetable, today } = admin;

  const form = useAppForm({
    schema: iqamahRuleSchema,
    defaultValues: {
      ...NEW_RULE_VALUES,
      ...rule,
      startDate: rule && rule.startDate > today ? rule.startDate : today,
    },
    async onSubmit(values) {
      const newRule = { ...values, prayer };
      await sendWrite(
        writeIqamahRule(organizationId, getReplacedRuleKey(rule, newRule, today), newRule),
        t('common.saved'),
      );
      onClose();
    },
  });
  const removeAction = useRemoveAction(
    rule,
    (storedRule, replacement) => writeIqamahRule(organizationId, storedRule, replacement),
    onClose,
  );

  const values = form.watch();
  const validValues = iqamahRuleSchema.safeParse(values).data;
  const previewRule = validValues && { ...validValues, prayer };

  return (
    <FormSheet
      form={form}
      title={describeTimeField(`${prayer}.iqamah`)}
      secondaryAction={removeAction}
      onClose={onClose}
    >
      <SelectField
        form={form}
        name="kind"
        label={t('timetable.iqamah.kind')}
        appearance="chips"
        options={[
          { value: 'offset', label: t('timetable.iqamah.afterAdhan') },
          { value: 'fixed', label: t('timetable.iqamah.fixedTime') },
        ]}
      />
      {values.kind === 'fixed' ? (
        <DateTimeField form={form} name="time" mode="time" label={t('timetable.iqamah.time')} />
      ) : (
        <>
          <NumberField
            form={form}
            name="offsetMinutes"
            label={t('timetable.iqamah.offset')}
            inputMode="numeric"
          />
          <SelectField
            form={form}
            name="roundingMinutes"
            label={t('timetable.iqamah.rounding')}
            appearance="chips"
            options={[
              { value: null, label: t('timetable.iqamah.noRounding') },
              ...[5, 10, 15].map(minutes => ({
                value: minutes,
                label: t('timetable.minutes', { minutes }),
              })),
            ]}
          />
        </>
      )}
      <DateTimeField
        form={form}
        name="startDate"
        mode="date"
        label={t('timetable.rules.startDate')}
        hint={t('timetable.iqamah.startHint')}
      />
      {previewRule && (
        <IqamahRulePreview
          rule={previewRule}
          rules={replaceIqamahRule(
            timetable.iqamahRules,
            getReplacedRuleKey(rule, previewRule, today),
            previewRule,
          )}
          upcomingDays={admin.upcomingDays}
        />
      )}
    </FormSheet>
  );
}
