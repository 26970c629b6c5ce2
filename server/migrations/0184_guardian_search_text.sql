-- Normalizing every name on each keystroke took longer than the rest of the search.
ALTER TABLE guardians
  ADD search_text text NOT NULL GENERATED ALWAYS AS (to_search_text(name)) STORED;
