import { staffMemberSchema, type StaffMember } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/common/Avatar';
import { TextButton } from '../../../components/common/TextButton';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { Row } from '../../../components/layout/Flex';
import { useAppForm } from '../../../hooks/useAppForm';
import { useConfirm } from '../../../hooks/useOverlays';
import { useWrite } from '../../../hooks/useWrite';
import { deleteStaffMember, deleteStaffPhoto, saveStaffMember } from '../../../services/profileApi';

interface StaffMemberSheetProps {
  organizationId: string;
  memberId: string;
  /** Undefined for a new member. */
  member: StaffMember | undefined;
  onClose: () => void;
}

export function StaffMemberSheet({
  organizationId,
  memberId,
  member,
  onClose,
}: StaffMemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const requestConfirmation = useConfirm();
  const form = useAppForm({
    schema: staffMemberSchema,
    defaultValues: member ?? { name: '', title: '', biography: '' },
    async onSubmit(input) {
      await sendWrite(saveStaffMember(organizationId, memberId, input), t('common.saved'));
      onClose();
    },
  });

  async function confirmRemoval(savedMember: StaffMember): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('profile.staff.removeTitle', { name: savedMember.name }),
      message: t('profile.staff.removeMessage'),
      confirmLabel: t('profile.staff.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onClose();
      await sendWrite(deleteStaffMember(organizationId, savedMember), t('profile.staff.removed'));
    }
  }

  return (
    <FormSheet
      form={form}
      title={member ? t('profile.staff.edit', { name: member.name }) : t('profile.staff.add')}
      secondaryAction={
        member && {
          variant: 'danger',
          label: t('common.remove'),
          onPress: () => confirmRemoval(member),
        }
      }
      onClose={onClose}
    >
      {member?.imageId ? (
        <Row gap={16}>
          <Avatar name={member.name} imageId={member.imageId} size={64} />
          <TextButton
            color="danger"
            label={t('profile.staff.removePhoto')}
            onPress={() =>
              sendWrite(deleteStaffPhoto(organizationId, member), t('profile.gallery.deleted'))
            }
          />
        </Row>
      ) : null}
      <TextField
        form={form}
        name="name"
        label={t('profile.name')}
        autoCapitalize="words"
        nextFieldName="title"
      />
      <TextField
        form={form}
        name="title"
        label={t('profile.staff.jobTitle')}
        placeholder={t('profile.staff.jobTitlePlaceholder')}
        nextFieldName="biography"
      />
      <TextField
        multiline
        form={form}
        name="biography"
        label={t('profile.staff.biography')}
        hint={t('profile.staff.biographyHint')}
      />
    </FormSheet>
  );
}
