create or replace function drop_waiting_pushes() returns trigger language plpgsql security definer as $$
begin
    delete from push_outbox where device_id in (select id from devices where user_id = new.id);
    return null;
end $$;
