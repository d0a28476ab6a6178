-- The parts that a number printed in a manual stands for. Makers reuse each other's numbers, so the manual's own
-- maker and models come first. Another maker's part is linked only by a number too distinctive for coincidence.
create or replace function parts_printed_as(manual bigint, key text) returns table (part_id bigint, replaces text)
language sql stable rows 1 as $$
    with named as (
        select p.id as part_id, p.manufacturer_id, null::text as old_number
        from parts p where p.number_key = search_key(key)
            and key in (replace(grouped_key(p.part_number), ' ', ''), grouped_key(p.part_number))
        union all
        select p.id, p.manufacturer_id, r.old_number
        from part_replacements r join parts p on p.id = r.part_id
        where r.old_key = search_key(key)
            and key in (replace(grouped_key(r.old_number), ' ', ''), grouped_key(r.old_number))
    ), judged as (
        select named.*, manufacturer_id = (select manufacturer_id from manuals where id = manual) or exists (
            select from manual_models mm join part_models pm using (model_id)
            where mm.manual_id = manual and pm.part_id = named.part_id
        ) as is_related
        from named
    ), meant as (
        select * from judged
        where is_related
            or (length(key) >= 7 and key ~ '[a-z]|\d{8}' and not exists (select from judged where is_related))
    )
    select distinct on (part_id) * from (
        select part_id, null::text as replaces from meant where old_number is null
        union all
        select successor.part_id, meant.old_number
        from meant, successors_of(search_key(key), meant.manufacturer_id) successor
        where meant.old_number is not null
    ) found
    order by part_id, replaces nulls first
$$;

grant execute on function parts_printed_as to spares_app;
