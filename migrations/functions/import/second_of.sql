-- The step of the aggregate last_given, with which imports merge a file's repeated rows.
create or replace function second_of(earlier anyelement, later anyelement) returns anyelement language sql immutable strict
as 'select later';
