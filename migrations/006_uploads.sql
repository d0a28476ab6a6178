create table uploads (
    id uuid primary key,
    owner_id uuid not null references users on delete cascade,
    -- Cleared at first use.
    expires_at timestamptz(3) default now() + interval '30 days'
);
create index on uploads (owner_id);
create index on uploads (expires_at) where expires_at is not null;

-- The customers in whose conversation or requests a photo appears.
create table upload_uses (
    upload_id uuid not null references uploads on delete cascade,
    customer_id uuid not null references users on delete cascade,
    primary key (upload_id, customer_id)
);
create index on upload_uses (customer_id);

-- Files that belong to no upload. A file is listed before it is written, so that a crash leaves none behind.
create table stray_upload_files (
    id uuid primary key,
    remove_at timestamptz not null default now()
);

create function track_upload_file() returns trigger language plpgsql security definer set search_path = public as $$
begin
    if tg_op = 'INSERT' then
        delete from stray_upload_files where id = new.id;
    else
        insert into stray_upload_files (id) values (old.id);
        perform pg_notify('upload_erased', '');
    end if;
    return null;
end $$;
create trigger track_file after insert or delete on uploads for each row execute function track_upload_file();

-- A photo that an agent sent goes when the last customer who had it does.
create function erase_unused_upload() returns trigger language plpgsql security definer set search_path = public as $$
begin
    delete from uploads where id = old.upload_id and not exists (select from upload_uses where upload_id = old.upload_id);
    return null;
end $$;
create trigger erase_unused after delete on upload_uses for each row execute function erase_unused_upload();

-- Keeps the caller's own upload for good, and lets that customer see it. False if the caller may not.
create function attach_upload(url text, customer uuid) returns boolean
language plpgsql security definer set search_path = public as $$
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

alter table upload_uses enable row level security;
create policy own on upload_uses for select using (customer_id = caller_id());

alter table uploads enable row level security;
create policy readers on uploads for select using (
    owner_id = caller_id() or (select caller_is_agent()) or exists (select from upload_uses where upload_id = id)
);
create policy add_own on uploads for insert with check (owner_id = caller_id());

grant select, insert (id, owner_id) on uploads to spares_app;
grant select on upload_uses to spares_app;
grant execute on function attach_upload to spares_app;
