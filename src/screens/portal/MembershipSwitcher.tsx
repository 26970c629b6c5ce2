import type { Membership } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AnimatedPressable } from '../../components/animations/AnimatedPressable';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Column, Row } from '../../components/layout/Flex';
import { Sheet } from '../../components/overlays/Sheet';
import { ORGANIZATION_ICONS } from '../../constants/icons';
import { DENSE_MAX_FONT_SCALE } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { membershipSelected } from '../../store/sessionSlice';
import { useAppDispatch } from '../../store/storeHooks';

function MembershipSheet({
  activeMembership,
  onClose,
}: {
  activeMembership: Membership;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { navigateTo } = useAppNavigation();

  function selectMembership(membership: Membership): void {
    onClose();
    dispatch(membershipSelected(membership));
    navigateTo({ screen: 'Portal' });
  }

  function openRoles(): void {
    onClose();
    navigateTo({ screen: 'Roles' });
  }

  return (
    <Sheet title={t('navigation.switchRole')} onClose={onClose}>
      <RowGroup>
        {useCurrentUser()?.memberships.map(membership => (
          <ListRow
            key={membership.organizationId + membership.role}
            icon={ORGANIZATION_ICONS[membership.organizationType]}
            title={membership.organizationName}
            subtitle={t(`common.roles.${membership.role}`)}
            selection={{ role: 'radio', isChecked: membership === activeMembership }}
            onPress={() => selectMembership(membership)}
          />
        ))}
      </RowGroup>
      <Button
        variant="tinted"
        icon="account-key-outline"
        label={t('onboarding.roles.title')}
        onPress={openRoles}
      />
    </Sheet>
  );
}

interface MembershipSwitcherProps {
  membership: Membership;
  appearance: 'card' | 'title';
  /** In place of the organization's name. */
  title?: string;
  /** In place of the role's name. */
  subtitle?: string;
}

/** Shows the active organization and role: as a `card` in the sidebar, or as a phone's `title`. */
export function MembershipSwitcher({
  membership,
  appearance,
  title = membership.organizationName,
  subtitle,
}: MembershipSwitcherProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const roleText = (
    <AppText variant="caption" color="secondary" maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}>
      {subtitle ?? t(`common.roles.${membership.role}`)}
    </AppText>
  );

  return (
    <>
      {appearance === 'card' ? (
        <Card padding={8} onPress={() => setIsOpen(true)}>
          <Row>
            <IconTile icon={ORGANIZATION_ICONS[membership.organizationType]} />
            <Column isExpanded gap={0}>
              <AppText weight="bold" numberOfLines={2}>
                {title}
              </AppText>
              {roleText}
            </Column>
            <Icon name="unfold-more-horizontal" size={18} />
          </Row>
        </Card>
      ) : (
        <AnimatedPressable pressedScale={0.98} onPress={() => setIsOpen(true)}>
          {roleText}
          <Row gap={4}>
            <AppText variant="title" numberOfLines={2} style={{ flexShrink: 1 }}>
              {title}
            </AppText>
            <Icon name="chevron-down" />
          </Row>
        </AnimatedPressable>
      )}
      {isOpen && <MembershipSheet activeMembership={membership} onClose={() => setIsOpen(false)} />}
    </>
  );
}
