-- A number printed in groups matches only one catalogued in the same groups, so "12 3456" in a table is not 123456.
-- Unlike search_key, it keeps the letters of every alphabet, as the keys of printed numbers do.
create or replace function grouped_key(number text) returns text language sql immutable parallel safe
return regexp_replace(fold_text(number) collate "C", '[^a-z0-9 \u00df-\u00f6\u00f8-\u1fff\u3041-\ud7ff]+', '', 'g');

grant execute on function grouped_key to spares_app;
