-- The counterpart of foldArabicSpelling in core/src/locale/normalizeSearchText.ts.
CREATE FUNCTION fold_arabic_spelling(source_text text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN replace(
  translate(
    source_text,
    'ةہىیک٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹',
    'ههييك01234567890123456789'
  ),
  'عبد ',
  'عبد'
);

CREATE OR REPLACE FUNCTION to_search_text(source_text text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN fold_arabic_spelling(regexp_replace(
  lower(unaccent('unaccent', regexp_replace(
    normalize(source_text, NFKD), '[\u0300-\u036F\u064B-\u065F\u0670\u0640''’‘`ʿʾ]', '', 'g'
  ))),
  '[\s!-/:-@[-`{-~]+', ' ', 'g'
));

-- Writing name regenerates search_text.
UPDATE organizations SET name = name WHERE search_text <> fold_arabic_spelling(search_text);

-- An unnamed mosque's label is translated for display, so a search in Arabic must find it.
UPDATE organizations SET alternate_names = 'مسجد'
WHERE NOT is_claimed AND alternate_names = '' AND name ~ '^Mosque (on|near) ';

UPDATE students SET search_name = fold_arabic_spelling(search_name)
WHERE search_name <> fold_arabic_spelling(search_name);

UPDATE library_items SET search_text = fold_arabic_spelling(search_text)
WHERE search_text <> fold_arabic_spelling(search_text);
