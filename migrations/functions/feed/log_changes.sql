-- An import's ids are split over many entries, so that a reader can take a few at a time.
create or replace function log_changes(kind text, ids bigint[]) returns void language plpgsql as $$
declare
    ids_per_entry constant integer = 5000;
begin
    insert into catalogue_changes (kind, ids)
    select kind, array_agg(id) from unnest(ids) with ordinality as changed (id, place)
    group by (place - 1) / ids_per_entry order by min(place);
    if found then
        notify catalogue_changed;
    end if;
end $$;
