-- A photo that an agent sent goes when the last customer who had it does.
create or replace function erase_unused_upload() returns trigger language plpgsql security definer as $$
begin
    delete from uploads where id = old.upload_id and not exists (select from upload_uses where upload_id = old.upload_id);
    return null;
end $$;
