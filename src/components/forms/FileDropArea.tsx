import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../constants/icons';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsWide } from '../../hooks/useIsWide';
import { useAppServices } from '../../platform/appServices';
import type { PickedFile } from '../../platform/filePicker';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';

interface FileDropAreaProps {
  icon: IconName;
  buttonLabel: string;
  hint: string;
  pickFiles: () => Promise<PickedFile[]>;
  /** Receives the picked or dropped files. The array is empty after a cancelled pick. */
  onFiles: (files: PickedFile[]) => void;
}

export function FileDropArea({
  icon,
  buttonLabel,
  hint,
  pickFiles,
  onFiles,
}: FileDropAreaProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { DropTarget } = useAppServices().filePicker;
  const isWide = useIsWide();
  const [isDragging, setIsDragging] = useState(false);

  const card = (
    <Card
      padding={24}
      style={[
        { alignItems: 'center', borderStyle: 'dashed', borderWidth: 2 },
        isDragging && { borderColor: colors.primary, backgroundColor: colors.primaryTint },
      ]}
    >
      <IconTile icon={icon} size={52} />
      {DropTarget && isWide && <AppText variant="heading">{t('common.dropFiles')}</AppText>}
      <Button label={buttonLabel} onPress={async () => onFiles(await pickFiles())} />
      <AppText variant="caption" color="secondary" align="center">
        {hint}
      </AppText>
    </Card>
  );
  return DropTarget ? (
    <DropTarget onDrop={onFiles} onDragChange={setIsDragging}>
      {card}
    </DropTarget>
  ) : (
    card
  );
}
