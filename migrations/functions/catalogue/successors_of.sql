-- Every part that an old number leads to. The first step may be any maker's, unless one is given; later steps stay
-- with that maker, since makers reuse each other's numbers. UNION ends a loop, and a part that lists itself is ignored.
create or replace function successors_of(key text, maker bigint default null) returns table (part_id bigint, is_current boolean)
language sql stable as $$
    with recursive chain as (
        select p.id, p.manufacturer_id, p.number_key
        from part_replacements r join parts p on p.id = r.part_id
        where r.old_key = key and fold_case(r.old_number) <> fold_case(p.part_number)
            and (maker is null or p.manufacturer_id = maker)
        union
        select p.id, p.manufacturer_id, p.number_key
        from chain c join part_replacements r on r.old_key = c.number_key join parts p on p.id = r.part_id
        where p.manufacturer_id = c.manufacturer_id
    )
    select c.id, not exists (
        select from part_replacements r join chain later on later.id = r.part_id
        where r.old_key = c.number_key and later.id <> c.id and later.manufacturer_id = c.manufacturer_id
    )
    from chain c
$$;

grant execute on function successors_of to public;
