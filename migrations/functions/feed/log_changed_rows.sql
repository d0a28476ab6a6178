-- Arguments: the kind of record that the table's rows belong to, and the column that holds that record's id.
create or replace function log_changed_rows() returns trigger language plpgsql security definer as $$
declare
    ids bigint[];
begin
    if tg_op = 'TRUNCATE' then
        perform restart_catalogue_feed();
        return null;
    end if;
    execute format(
        'select array(select distinct %1$I from ' || case tg_op
            when 'INSERT' then 'new_rows'
            when 'DELETE' then 'old_rows'
            -- A row that was written but not changed appears twice.
            else '(select %1$I, n::text as whole from new_rows n union all select %1$I, o::text from old_rows o) versions
                group by %1$I, whole having count(*) = 1'
        end || ' order by 1)',
        tg_argv[1]
    ) into ids;
    perform log_changes(tg_argv[0], ids);
    return null;
end $$;

do $$
declare
    definition text;
begin
    for definition in
        select format(
            'create or replace trigger log_%1$s after %1$s on %2$I %3$s
            for each statement execute function log_changed_rows(%4$L, %5$L)',
            event, source, transition, kind, id_column
        )
        from (values
            ('manufacturers', 'makers', 'id'),
            ('synonyms', 'synonyms', 'id'),
            ('models', 'models', 'id'),
            ('manuals', 'manuals', 'id'),
            ('manual_models', 'manuals', 'manual_id'),
            ('parts', 'parts', 'id'),
            ('part_replacements', 'parts', 'part_id'),
            ('part_models', 'parts', 'part_id'),
            ('stock', 'stock', 'part_id')
        ) as sources (source, kind, id_column), (values
            ('insert', 'referencing new table as new_rows'),
            ('update', 'referencing old table as old_rows new table as new_rows'),
            ('delete', 'referencing old table as old_rows'),
            ('truncate', '')
        ) as events (event, transition)
        -- That one is log_stock_update's.
        where (source, event) <> ('stock', 'update')
    loop
        execute definition;
    end loop;
end $$;
