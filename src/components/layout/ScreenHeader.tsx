import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../constants/icons';
import { DENSE_MAX_FONT_SCALE } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { isTabName } from '../../navigation/routeTypes';
import { useAndroidBack } from '../../navigation/useAndroidBack';
import { useGoBack } from '../../navigation/useAppNavigation';
import { useRouteDefinition } from '../../navigation/useRouteDefinition';
import type { PressAction } from '../animations/AnimatedPressable';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Column, Row } from './Flex';

/** An icon button on a phone and a labelled button when wide. */
export interface HeaderAction extends PressAction {
  icon: IconName;
  label: string;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the title and subtitle texts. */
  titleContent?: ReactNode;
  actions?: HeaderAction[];
  /** Replaces going back, for example with a wizard's previous step. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  titleContent,
  actions = [],
  onBack,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const goBack = useGoBack();
  const isTab = isTabName(useRoute().name);
  const isInSidebar = Boolean(useRouteDefinition()?.portalMenu) && isWide;
  useAndroidBack(isTab ? undefined : (onBack ?? goBack));

  return (
    <Row gap={12} style={{ minHeight: 48 }}>
      {!isTab && !isInSidebar && (
        <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack ?? goBack} />
      )}
      <Column isExpanded gap={0}>
        {titleContent ?? (
          <>
            <AppText
              role="heading"
              variant={isTab || isWide ? 'title' : 'heading'}
              numberOfLines={2}
              maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                variant="caption"
                color="secondary"
                numberOfLines={2}
                maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
              >
                {subtitle}
              </AppText>
            ) : null}
          </>
        )}
      </Column>
      <Row>
        {actions.map(({ isPrimary, ...action }) =>
          isWide ? (
            <Button key={action.icon} {...action} variant={isPrimary ? 'primary' : 'secondary'} />
          ) : (
            <IconButton key={action.icon} {...action} variant={isPrimary ? 'filled' : 'outlined'} />
          ),
        )}
      </Row>
    </Row>
  );
}
