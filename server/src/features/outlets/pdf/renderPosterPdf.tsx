import { View } from '@react-pdf/renderer';
import {
  FIXED_COLORS,
  LIGHT_PALETTE,
  type Language,
  type OrganizationSummary,
  type OrganizationType,
} from '@riwaq/core';
import { PdfBrand } from '../../../pdf/PdfBrand';
import { PdfRow } from '../../../pdf/PdfRow';
import { PdfSinglePage } from '../../../pdf/PdfSinglePage';
import { PdfSkyHeader } from '../../../pdf/PdfSkyHeader';
import { PdfText } from '../../../pdf/PdfText';
import { renderPdf } from '../../../pdf/renderPdf';
import { PdfQrCode } from './PdfQrCode';

interface PosterTexts {
  headlines: Record<OrganizationType, string>;
  instruction: string;
}

const POSTER_TEXTS: Record<Language, PosterTexts> = {
  en: {
    headlines: { mosque: 'Our prayer times, on your phone', school: 'Our school, on your phone' },
    instruction: 'Point your camera at the code. There is nothing to install.',
  },
  ar: {
    headlines: { mosque: 'مواقيت صلاتنا على هاتفك', school: 'مدرستنا على هاتفك' },
    instruction: 'امسح الرمز بكاميرا هاتفك، ولا حاجة إلى تثبيت أي تطبيق.',
  },
};

const LONG_NAME_LENGTH = 40;
const QR_FRAME_STYLE = {
  alignSelf: 'center',
  padding: 32,
  borderWidth: 3,
  borderRadius: 24,
  borderColor: LIGHT_PALETTE.primary,
} as const;

export function renderPosterPdf(
  { name, address, type }: OrganizationSummary,
  publicPageUrl: string,
  language: Language,
): Promise<Buffer> {
  const { headlines, instruction } = POSTER_TEXTS[language];
  return renderPdf(
    { title: name, language },
    <PdfSinglePage>
      <PdfSkyHeader height={230} skylineScale={1.35}>
        <PdfText
          size={name.length > LONG_NAME_LENGTH ? 21 : 34}
          isBold
          color={FIXED_COLORS.onSky}
          maxLines={5}
        >
          {name}
        </PdfText>
        <PdfText size={13} color={FIXED_COLORS.onSky} maxLines={2}>
          {address}
        </PdfText>
      </PdfSkyHeader>
      <View style={{ flex: 1, justifyContent: 'space-evenly' }}>
        <View style={{ gap: 4 }}>
          <PdfText size={32} isBold align="center">
            {headlines[type]}
          </PdfText>
          <PdfText size={15} color={LIGHT_PALETTE.secondary} align="center">
            {instruction}
          </PdfText>
        </View>
        <View style={QR_FRAME_STYLE}>
          <PdfQrCode url={publicPageUrl} size={250} />
        </View>
        <PdfText size={14} isBold color={LIGHT_PALETTE.primary} align="center">
          {publicPageUrl.replace(/\?.*/, '')}
        </PdfText>
      </View>
      <PdfRow style={{ justifyContent: 'center' }}>
        <PdfBrand size={26} />
      </PdfRow>
    </PdfSinglePage>,
  );
}
