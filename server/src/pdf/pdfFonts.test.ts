import { createElement } from 'react';
import { toPrintableText } from './pdfFonts';
import { PdfSinglePage } from './PdfSinglePage';
import { PdfText } from './PdfText';
import { renderPdf } from './renderPdf';

it.each([
  ['عائشہ', 'IBMPlexSansArabic-Medium'],
  ['Çağrı', 'Figtree-Medium'],
  ['Рамазан', 'NotoSans-Medium'],
  ['রহিম', 'NotoSansBengali-Medium'],
  ['ഫാത്തിമ', 'NotoSansMalayalam-Medium'],
  ['อาลี', 'NotoSansThai-Medium'],
  ['马文龙', 'UnifontMedium'],
])('prints %s in %s', async (name, expectedFontName) => {
  const page = createElement(PdfSinglePage, null, createElement(PdfText, null, name));

  const pdf = await renderPdf({ title: 'Names', language: 'en' }, page);

  const fontNames = pdf.toString('latin1').match(/(?<=\/FontName \/\w+\+)\S+/g);
  expect(fontNames).toEqual([expectedFontName]);
});

it('omits emoji and Arabic vowel marks', () => {
  expect(toPrintableText('مُحَمَّد🎉')).toBe('محمد');
});
