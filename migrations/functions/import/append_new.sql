-- The step of the aggregate list_union, with which imports merge the lists in a file's repeated rows.
create or replace function append_new(earlier text[], later text[]) returns text[] language sql immutable strict
return earlier || array(select value from unnest(later) value where value <> all(earlier));
