import { BEHAVIOURS, type Behaviour } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Chip } from '../../../../components/common/Chip';
import { Column, Row } from '../../../../components/layout/Flex';

interface BehaviourChoiceProps {
  value: Behaviour | undefined;
  onChange: (behaviour: Behaviour) => void;
}

export function BehaviourChoice({ value, onChange }: BehaviourChoiceProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={4}>
      <AppText variant="label" color="secondary">
        {t('lessons.behaviour').toUpperCase()}
      </AppText>
      <Row role="radiogroup" aria-label={t('lessons.behaviour')} isWrapping style={{ rowGap: 0 }}>
        {BEHAVIOURS.map(behaviour => (
          <View key={behaviour} style={{ flexGrow: 1 }}>
            <Chip
              role="radio"
              label={t(`lessons.behaviours.${behaviour}`)}
              isSelected={behaviour === value}
              onPress={() => onChange(behaviour)}
            />
          </View>
        ))}
      </Row>
    </Column>
  );
}
