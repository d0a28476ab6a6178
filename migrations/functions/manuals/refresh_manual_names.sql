create or replace function refresh_manual_names(ids bigint[]) returns void language sql as $$
    insert into manual_names (manual_id, names)
    select m.id, regexp_replace(
        ' ' || regexp_replace(
            fold_text(concat_ws(' ', maker.name, m.title, m.type, 'manual', (
                select string_agg(concat_ws(' ', model.name, model.code), ' ')
                from manual_models mm join models model on model.id = mm.model_id where mm.manual_id = m.id
            ))) collate "C",
            '([a-z])(?=\d)|(\d)(?=[a-z])', '\1\2 ', 'g'),
        '[[:punct:][:space:]\u00a1-\u00bf\u2010-\u2027]+', ' ', 'g')
    from manuals m join manufacturers maker on maker.id = m.manufacturer_id
    where m.id = any(ids)
    on conflict (manual_id) do update set names = excluded.names
$$;
