create or replace function queue_dropped_media() returns trigger language plpgsql security definer as $$
begin
    execute format('update %I set drop_problem = null where id = $1 and drop_problem is not null', tg_table_name)
    using new.id;
    notify media_dropped;
    return null;
end $$;
