import {
  buildMixlrUrl,
  buildYoutubeChannelUrl,
  mediaLinksSchema,
  parseMixlrUsername,
  parseYoutubeChannelId,
  type MediaLinksInput,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { Notice } from '../../../components/common/Notice';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { Column, Row } from '../../../components/layout/Flex';
import { Grid } from '../../../components/layout/Grid';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { useAppForm, type AppForm } from '../../../hooks/useAppForm';
import { useWrite } from '../../../hooks/useWrite';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { saveMediaLinks } from '../../../services/profileApi';
import { OrganizationLoader, type OrganizationEditorProps } from '../OrganizationLoader';

const MEDIA_SERVICES = {
  youtubeChannelId: {
    icon: 'youtube',
    tone: 'danger',
    parseLink: parseYoutubeChannelId,
    buildUrl: buildYoutubeChannelUrl,
  },
  mixlrUsername: {
    icon: 'radio-tower',
    tone: 'info',
    parseLink: parseMixlrUsername,
    buildUrl: buildMixlrUrl,
  },
} as const;

interface MediaLinkCardProps {
  form: AppForm<MediaLinksInput>;
  name: keyof MediaLinksInput;
}

function MediaLinkCard({ form, name }: MediaLinkCardProps): ReactNode {
  const { t } = useTranslation();
  const { icon, tone, parseLink, buildUrl } = MEDIA_SERVICES[name];
  const text = useWatch({ control: form.control, name }) ?? '';
  const identifier = parseLink(text.trim());

  return (
    <Card gap={16} style={{ flexGrow: 1 }}>
      <Row gap={12}>
        <IconTile icon={icon} tone={tone} size={48} />
        <Column isExpanded gap={0}>
          <AppText variant="heading">{t(`profile.media.${name}.title`)}</AppText>
          <AppText variant="caption" color="secondary">
            {t(`profile.media.${name}.description`)}
          </AppText>
        </Column>
      </Row>
      <TextField
        form={form}
        name={name}
        icon="link-variant"
        label={t(`profile.media.${name}.label`)}
        placeholder={t(`profile.media.${name}.placeholder`)}
        hint={identifier ? undefined : t(`profile.media.${name}.hint`)}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
      />
      {identifier !== null && (
        <Notice
          tone="success"
          icon="check-circle-outline"
          message={t('profile.media.understood')}
          action={{
            label: t('profile.media.open'),
            onPress: () => Linking.openURL(buildUrl(identifier)),
          }}
        />
      )}
    </Card>
  );
}

function MediaLinksForm({ organization }: OrganizationEditorProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const { id, youtubeChannelId, mixlrUsername } = organization;
  const form = useAppForm({
    schema: mediaLinksSchema,
    defaultValues: {
      youtubeChannelId: youtubeChannelId ? buildYoutubeChannelUrl(youtubeChannelId) : '',
      mixlrUsername: mixlrUsername ? buildMixlrUrl(mixlrUsername) : '',
    },
    onSubmit: links => sendWrite(saveMediaLinks(id, links), t('profile.media.saved')),
  });

  return (
    <FormScreen
      form={form}
      isNarrow={false}
      title={t('profile.media.title')}
      subtitle={t('profile.media.subtitle')}
    >
      <Grid wideColumnCount={2}>
        <MediaLinkCard form={form} name="youtubeChannelId" />
        <MediaLinkCard form={form} name="mixlrUsername" />
      </Grid>
    </FormScreen>
  );
}

export function MediaLinksEditorScreen({ route }: RouteScreenProps<'EditMediaLinks'>): ReactNode {
  const { t } = useTranslation();
  return (
    <OrganizationLoader
      organizationId={route.params.organizationId}
      title={t('profile.media.title')}
      placeholder={<LoadingPlaceholder shape="cards" count={2} wideColumnCount={2} />}
    >
      {organization => <MediaLinksForm organization={organization} />}
    </OrganizationLoader>
  );
}
