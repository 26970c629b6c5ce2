import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText } from '../common/AppText';
import { TextButton } from '../common/TextButton';
import { Column, Row } from '../layout/Flex';

const SOURCE_URL = 'https://github.com/risan/quran-json';
const LICENCE_URL = 'https://creativecommons.org/licenses/by-sa/4.0/';

/** The attribution that the text's licence requires. */
export function QuranCredit(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={0}>
      <AppText variant="caption" color="secondary" align="center">
        {t('tools.quran.credit.text')}
      </AppText>
      <Row justify="center" gap={24}>
        <TextButton
          label={t('tools.quran.credit.source')}
          onPress={() => Linking.openURL(SOURCE_URL)}
        />
        <TextButton
          label={t('tools.quran.credit.licence')}
          onPress={() => Linking.openURL(LICENCE_URL)}
        />
      </Row>
    </Column>
  );
}
