-- A number printed in groups matches only one catalogued in the same groups, so "12 3456" in a table is not 123456.
create or replace function grouped_key(number text) returns text language sql immutable parallel safe
return regexp_replace(fold_text(number) collate "C", '[^a-z0-9 ]+', '', 'g');

grant execute on function grouped_key to spares_app;
