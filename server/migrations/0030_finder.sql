-- The straight-line distance between unit vectors orders positions exactly as the great-circle
-- distance does, across the antimeridian and at the poles too.
CREATE FUNCTION to_unit_vector(latitude double precision, longitude double precision) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[cosd(latitude) * cosd(longitude), cosd(latitude) * sind(longitude), sind(latitude)]);

-- Lower case, without accents, Arabic vowel marks or apostrophes. Other ASCII punctuation becomes a
-- space, so the result holds no LIKE wildcard.
CREATE FUNCTION to_search_text(source_text text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(
  lower(unaccent('unaccent', regexp_replace(
    normalize(source_text, NFKD), '[\u0300-\u036F\u064B-\u065F\u0670\u0640''’‘`ʿʾ]', '', 'g'
  ))),
  '[\s!-/:-@[-`{-~]+', ' ', 'g'
);

-- One LIKE pattern for each word of search_query, longest first.
CREATE FUNCTION to_search_patterns(search_query text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(
  SELECT '%' || word || '%' FROM regexp_split_to_table(to_search_text(search_query), ' ') AS word
  ORDER BY length(word) DESC
);

ALTER TABLE organizations
  -- Names in other languages, from OpenStreetMap. They are searched but never shown.
  ADD alternate_names text NOT NULL DEFAULT '',
  ADD unit_vector cube NOT NULL GENERATED ALWAYS AS (to_unit_vector(latitude, longitude)) STORED,
  ADD search_text text NOT NULL
    GENERATED ALWAYS AS (to_search_text(name || ' ' || alternate_names || ' ' || address)) STORED;

CREATE INDEX ON organizations USING gist (unit_vector) WHERE listing_status = 'listed';
CREATE INDEX ON organizations USING gin (search_text gin_trgm_ops) WHERE listing_status = 'listed';

-- The finder caches a listing, with its facilities and first photo, by its organization's xmin.
CREATE FUNCTION update_organization_row_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE organizations SET created_at = created_at
  WHERE id = coalesce(NEW.organization_id, OLD.organization_id);
  RETURN NULL;
END;
$$;

CREATE TRIGGER update_organization_row_version AFTER INSERT OR UPDATE OR DELETE ON facilities
FOR EACH ROW EXECUTE FUNCTION update_organization_row_version();
CREATE TRIGGER update_organization_row_version AFTER INSERT OR UPDATE OR DELETE ON gallery_items
FOR EACH ROW EXECUTE FUNCTION update_organization_row_version();
