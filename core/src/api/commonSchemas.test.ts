import { phoneSchema } from './commonSchemas';

describe('phoneSchema', () => {
  it.each(['', '07700 900123', '(+44) 20.7946-0123', '07700 900123 / 07700 900456'])(
    'accepts "%s"',
    phone => {
      expect(phoneSchema.parse(phone)).toBe(phone);
    },
  );

  it('converts Arabic-Indic digits', () => {
    expect(phoneSchema.parse('+٩٦٦ ٥٠١٢٣٤٥٦٧')).toBe('+966 501234567');
  });

  it('removes direction marks', () => {
    expect(phoneSchema.parse('\u202A+966 501234567\u202C')).toBe('+966 501234567');
  });

  it.each(['call me', '1234', '4.477E+11'])('refuses "%s"', phone => {
    expect(phoneSchema.safeParse(phone).success).toBe(false);
  });
});
