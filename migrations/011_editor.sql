-- Imports merge a file's repeated rows with these two.
create function second_of(earlier anyelement, later anyelement) returns anyelement language sql immutable strict
as 'select later';
create aggregate last_given(anyelement) (sfunc = second_of, stype = anyelement);

create function append_new(earlier text[], later text[]) returns text[] language sql immutable strict
return earlier || array(select value from unnest(later) value where value <> all(earlier));
create aggregate list_union(text[]) (sfunc = append_new, stype = text[]);

-- An editor names files in the drop folder here. The server stores them and empties the column; if that fails,
-- drop_problem says why.
alter table manufacturers add column drop_logo text, add column drop_problem text;
alter table parts add column drop_images text, add column drop_spin_folder text, add column drop_problem text;
create index on manufacturers (id) where drop_logo is not null;
create index on parts (id) where drop_images is not null;
create index on parts (id) where drop_spin_folder is not null;

create function queue_dropped_media() returns trigger language plpgsql security definer set search_path = public as $$
begin
    execute format('update %I set drop_problem = null where id = $1 and drop_problem is not null', tg_table_name)
    using new.id;
    notify media_dropped;
    return null;
end $$;

create trigger drop_logo after insert or update of drop_logo on manufacturers
for each row when (new.drop_logo is not null) execute function queue_dropped_media();
create trigger drop_images after insert or update of drop_images on parts
for each row when (new.drop_images is not null) execute function queue_dropped_media();
create trigger drop_spin_folder after insert or update of drop_spin_folder on parts
for each row when (new.drop_spin_folder is not null) execute function queue_dropped_media();

-- Values that only a hand edit could enter, and that the app cannot show.
alter table parts add constraint lists_have_no_gaps
    check (array_position(barcodes, null) is null and array_position(image_urls, null) is null);
alter table spin_sets add constraint pattern_names_the_frame check (frame_url_pattern like '%{frame}%');
alter table stock add constraint dates_are_finite check (isfinite(expected_date) and isfinite(updated_at));

-- The editor sees the catalogue alone, and cannot write what the server works out: ids, counts and checksums.
grant select, insert, delete on
    manufacturers, models, parts, part_models, part_replacements, stock, spin_sets, manuals, manual_models
to catalogue_editor;
grant update on part_models, part_replacements, stock, manual_models to catalogue_editor;
grant update (name, sector, logo_url, drop_logo, drop_problem) on manufacturers to catalogue_editor;
grant update (manufacturer_id, name, code, equipment_type) on models to catalogue_editor;
grant update (
    manufacturer_id, part_number, name, description, category, barcodes, image_urls, spin_set_id, active,
    drop_images, drop_spin_folder, drop_problem
) on parts to catalogue_editor;
grant update (frame_count, frame_url_pattern) on spin_sets to catalogue_editor;
grant update (manufacturer_id, title, type, active, source_file, status) on manuals to catalogue_editor;

-- Temporary tables are searched first unless placed last. An editor could otherwise put a table of their own in the
-- way of a function that runs with the owner's rights.
do $$
declare
    privileged regprocedure;
begin
    for privileged in select oid from pg_proc where prosecdef and pronamespace = 'public'::regnamespace loop
        execute format('alter function %s set search_path = public, pg_temp', privileged);
    end loop;
end $$;
