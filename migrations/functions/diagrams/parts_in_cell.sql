-- The parts that a cell of a parts table names. If the catalogue lacks the whole of it, it may list several numbers.
create or replace function parts_in_cell(manual bigint, cell text) returns table (part_id bigint, replaces text)
language sql stable rows 1 as $$
    with whole as (select * from parts_printed_as(manual, search_key(cell)))
    select * from whole
    union
    select meant.*
    from string_to_table(cell, '/') piece, parts_printed_as(manual, search_key(piece)) meant
    where cell ~ '^[^/]{5,}(/[^/]{5,})+$' and not exists (select from whole)
$$;

grant execute on function parts_in_cell to spares_app;
