-- Imports merge a file's repeated rows with these two.
create function second_of(earlier anyelement, later anyelement) returns anyelement language sql immutable strict
as 'select later';
create aggregate last_given(anyelement) (sfunc = second_of, stype = anyelement);

create function append_new(earlier text[], later text[]) returns text[] language sql immutable strict
return earlier || array(select value from unnest(later) value where value <> all(earlier));
create aggregate list_union(text[]) (sfunc = append_new, stype = text[]);
