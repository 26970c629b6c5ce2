import type { StaffMember } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Column, Row } from '../../../components/layout/Flex';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useSnackbar } from '../../../hooks/useOverlays';
import { useAppServices } from '../../../platform/appServices';
import { useUploadStaffPhotoMutation } from '../../../services/profileApi';
import { assertImageSize } from '../assertImageSize';

interface StaffMemberCardProps {
  organizationId: string;
  member: StaffMember;
  onEdit: () => void;
  /** The reorder buttons. */
  children: ReactNode;
}

export function StaffMemberCard({
  organizationId,
  member,
  onEdit,
  children,
}: StaffMemberCardProps): ReactNode {
  const { t } = useTranslation();
  const { filePicker } = useAppServices();
  const isCompact = useIsCompact();
  const showSnackbar = useSnackbar();
  const [uploadPhoto, { isLoading: isUploading }] = useUploadStaffPhotoMutation();
  const [uploadFraction, setUploadFraction] = useState(0);
  const { name, title, biography, imageId } = member;

  async function choosePhoto(): Promise<void> {
    const [file] = await filePicker.pickImages(1);
    if (file) {
      assertImageSize(file);
      setUploadFraction(0);
      await uploadPhoto({
        organizationId,
        itemId: member.id,
        file,
        onProgress: setUploadFraction,
      }).unwrap();
      showSnackbar({ message: t('profile.staff.photoSaved') });
    }
  }

  const photoAction = {
    icon: 'camera-outline',
    label: imageId ? t('profile.staff.changePhoto') : t('profile.staff.addPhoto'),
    onPress: choosePhoto,
  } as const;

  return (
    <Card accessibilityLabel={name} style={{ flexGrow: 1 }}>
      <Row gap={16} align="flex-start" style={{ flexGrow: 1 }}>
        <Avatar name={name} imageId={imageId} size={64} />
        <Column isExpanded gap={2}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="caption" weight="bold" color="primary">
            {title}
          </AppText>
          {biography !== '' && (
            <AppText variant="caption" color="secondary" numberOfLines={3}>
              {biography}
            </AppText>
          )}
        </Column>
      </Row>
      {isUploading && (
        <ProgressBar
          fraction={uploadFraction}
          accessibilityLabel={t('profile.gallery.uploading', { name })}
        />
      )}
      <Row justify="space-between" gap={0} isWrapping>
        <Row>
          <Button
            isCompact
            variant="tinted"
            label={t('common.edit')}
            accessibilityLabel={t('profile.staff.edit', { name })}
            onPress={onEdit}
          />
          {isCompact ? (
            <IconButton {...photoAction} />
          ) : (
            <Button isCompact variant="secondary" {...photoAction} />
          )}
        </Row>
        {children}
      </Row>
    </Card>
  );
}
