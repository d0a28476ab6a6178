-- It mirrors namesOf in contract/manualQuery.ts.
create or replace function refresh_manual_names(ids bigint[]) returns void language sql as $$
    insert into manual_names (manual_id, names)
    select m.id, string_agg(
        regexp_replace(
            regexp_replace((' ' || fold_text(half.names) || ' ') collate "C", '([a-z])(?=\d)|(\d)(?=[a-z])', '\1\2 ', 'g'),
            '[[:punct:][:space:]\u00a1-\u00bf\u00d7\u00f7\u2010-\u2bff]+', ' ', 'g'),
        '|' order by half.position)
    from manuals m join manufacturers maker on maker.id = m.manufacturer_id,
    unnest(array[
        concat_ws(' ', maker.name, (
            select string_agg(concat_ws(' ', model.name, model.code), ' ' order by model.name collate natural_order, model.id)
            from manual_models mm join models model on model.id = mm.model_id where mm.manual_id = m.id
        )),
        concat_ws(' ', m.title, m.type, 'manual')
    ]) with ordinality half(names, position)
    where m.id = any(ids)
    group by m.id
    on conflict (manual_id) do update set names = excluded.names
$$;
