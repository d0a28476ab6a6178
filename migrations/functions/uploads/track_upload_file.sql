create or replace function track_upload_file() returns trigger language plpgsql security definer as $$
begin
    if tg_op = 'INSERT' then
        delete from stray_upload_files where id = new.id;
    else
        insert into stray_upload_files (id) values (old.id);
        perform pg_notify('upload_erased', '');
    end if;
    return null;
end $$;
