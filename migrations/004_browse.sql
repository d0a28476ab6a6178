alter table manufacturers
    add column name_key text collate "C" not null generated always as (search_key(name)) stored;

alter table models
    add column name_key text collate "C" not null generated always as (search_key(name)) stored,
    add column code_key text collate "C" not null generated always as (search_key(coalesce(code, ''))) stored;

create index models_in_order on models (manufacturer_id, name collate natural_order);
create index models_by_type on models (manufacturer_id, equipment_type, name collate natural_order)
    where equipment_type is not null;
create index models_by_name_key on models (name_key, manufacturer_id);
create index models_by_code_key on models (code_key, manufacturer_id) where code_key <> '';
-- Keys hold no spaces, so a fragment cannot match across the join.
create index models_by_fragment on models using gin ((name_key || ' ' || code_key) gin_trgm_ops);

-- Keeps a parent's count of its children. Arguments: the parent table, its count column, and the child's reference.
-- An update that moves no child nets to nothing, and so writes nothing.
create function keep_child_count() returns trigger language plpgsql security definer set search_path = public as $$
declare
    arrived text = format('select %I as id, 1 as change from new_rows', tg_argv[2]);
    departed text = format('select %I as id, -1 as change from old_rows', tg_argv[2]);
begin
    execute format(
        'update %1$I parent set %2$I = parent.%2$I + net.change
        from (select id, sum(change) as change from (%3$s) changes group by id having sum(change) <> 0) net
        where parent.id = net.id',
        tg_argv[0],
        tg_argv[1],
        case tg_op when 'INSERT' then arrived when 'DELETE' then departed else arrived || ' union all ' || departed end
    );
    return null;
end $$;

create trigger count_inserted after insert on models referencing new table as new_rows
for each statement execute function keep_child_count('manufacturers', 'model_count', 'manufacturer_id');
create trigger count_updated after update on models referencing old table as old_rows new table as new_rows
for each statement execute function keep_child_count('manufacturers', 'model_count', 'manufacturer_id');
create trigger count_deleted after delete on models referencing old table as old_rows
for each statement execute function keep_child_count('manufacturers', 'model_count', 'manufacturer_id');

create trigger count_inserted after insert on part_models referencing new table as new_rows
for each statement execute function keep_child_count('models', 'part_count', 'model_id');
create trigger count_updated after update on part_models referencing old table as old_rows new table as new_rows
for each statement execute function keep_child_count('models', 'part_count', 'model_id');
create trigger count_deleted after delete on part_models referencing old table as old_rows
for each statement execute function keep_child_count('models', 'part_count', 'model_id');
