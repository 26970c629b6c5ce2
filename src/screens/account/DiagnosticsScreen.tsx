import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Logo } from '../../components/artwork/Logo';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { RowGroup } from '../../components/common/RowGroup';
import { Row } from '../../components/layout/Flex';
import { Screen } from '../../components/layout/Screen';
import { useSharing } from '../../hooks/useSharing';
import { useDiagnostics } from './useDiagnostics';

export function DiagnosticsScreen(): ReactNode {
  const { t } = useTranslation();
  const { copyText } = useSharing();
  const diagnostics = useDiagnostics();
  const report = diagnostics.map(({ label, value }) => `${label}: ${value}`).join('\n');

  return (
    <Screen isNarrow title={t('account.diagnostics.title')}>
      <Card>
        <Row gap={12}>
          <Logo size={48} />
          <AppText variant="caption" color="secondary" style={{ flex: 1 }}>
            {t('account.diagnostics.explanation')}
          </AppText>
        </Row>
      </Card>
      <RowGroup>
        {diagnostics.map(({ label, value }) => (
          <Row
            key={label}
            isWrapping
            gap={16}
            justify="space-between"
            style={{ rowGap: 2, paddingHorizontal: 14, paddingVertical: 12 }}
          >
            <AppText variant="caption" color="secondary">
              {label}
            </AppText>
            <AppText selectable variant="caption" weight="bold" style={{ flexShrink: 1 }}>
              {value}
            </AppText>
          </Row>
        ))}
      </RowGroup>
      <Button
        icon="content-copy"
        label={t('account.diagnostics.copy')}
        onPress={() => copyText(report)}
      />
    </Screen>
  );
}
