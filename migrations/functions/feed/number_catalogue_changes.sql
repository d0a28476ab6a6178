-- Puts committed changes in order, after all those before. Readers call it. An open transaction's changes cannot be
-- seen yet, so they hold nobody up and get later positions.
create or replace function number_catalogue_changes() returns void language plpgsql security definer as $$
begin
    if not exists (select from catalogue_changes where position is null) then
        return;
    end if;
    perform pg_advisory_xact_lock(hashtext('number_catalogue_changes'));
    update catalogue_changes change
    set position = (select coalesce(max(position), 0) from catalogue_changes) + waiting.place, mark = gen_random_uuid()
    from (select id, row_number() over (order by id) as place from catalogue_changes where position is null) waiting
    where change.id = waiting.id;
end $$;

grant execute on function number_catalogue_changes to spares_app;
