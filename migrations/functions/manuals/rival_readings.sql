-- The parts that a better reading of the same print would mean. `unless` is that of a row of manual_numbers.
create or replace function rival_readings(manual bigint, unless text[]) returns setof bigint
language sql stable as $$
    select part_id from unnest(unless) rival, parts_printed_as(manual, rival)
$$;

grant execute on function rival_readings to spares_app;
