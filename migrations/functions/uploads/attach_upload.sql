-- Keeps the caller's own upload for good, and lets that customer see it. False if the caller may not.
create or replace function attach_upload(url text, customer uuid) returns boolean
language plpgsql security definer as $$
declare
    upload uuid := substring(url from '^/uploads/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$');
begin
    update uploads set expires_at = null
    where id = upload and owner_id = caller_id() and (customer = caller_id() or caller_is_agent());
    if not found then
        return false;
    end if;
    insert into upload_uses values (upload, customer) on conflict do nothing;
    return true;
end $$;

grant execute on function attach_upload to spares_app;
