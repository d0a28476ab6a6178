-- Functions are private until granted: several run with their owner's rights.
alter default privileges revoke execute on functions from public;

create table users (
    id uuid primary key default gen_random_uuid(),
    role text not null default 'customer' check (role in ('customer', 'agent')),
    email text not null unique check (email = lower(email)),
    display_name text not null,
    company_name text not null,
    phone text,
    contact_email text not null,
    push_enabled boolean not null default true,
    created_at timestamptz(3) not null default now(),
    -- A removed agent keeps their row, so that their messages keep a name.
    removed_at timestamptz(3)
);

-- Apart from users, so that requests have no right to it at all.
create table credentials (
    user_id uuid primary key references users on delete cascade,
    password_hash text not null,
    reset_code_hash bytea,
    reset_expires_at timestamptz(3)
);

create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    token_hash bytea not null unique,
    last_used_at timestamptz(3) not null default now()
);
create index on sessions (user_id);

create table idempotency_keys (
    user_id uuid not null references users on delete cascade,
    key text not null,
    request_hash bytea not null,
    record_id text,
    primary key (user_id, key)
);

-- Shared by all nodes. Losing it in a crash only resets the counts.
create unlogged table rate_counts (
    key_hash bytea primary key,
    hits integer not null,
    resets_at timestamptz(3) not null
);

-- A transaction-local setting reads '' once its transaction has ended.
create function caller_id() returns uuid language sql stable
return nullif(current_setting('spares.caller_id', true), '')::uuid;

create function caller_is_agent() returns boolean language plpgsql stable security definer set search_path = public as $$
begin
    return exists (select from users where id = caller_id() and role = 'agent' and removed_at is null);
end $$;

-- Who holds a token. A session lapses after 180 days without use.
create function session_caller(hash bytea) returns table (id uuid, role text, session_id uuid)
language plpgsql security definer set search_path = public as $$
declare
    last_used timestamptz;
begin
    select u.id, u.role, s.id, s.last_used_at into id, role, session_id, last_used
    from sessions s join users u on u.id = s.user_id
    where s.token_hash = hash and s.last_used_at > now() - interval '180 days' and u.removed_at is null;
    if not found then
        return;
    end if;
    if last_used < now() - interval '1 day' then
        update sessions s set last_used_at = now() where s.id = session_id;
    end if;
    return next;
end $$;

-- Every node hears this and closes the session's sockets, whichever process ended it.
create function announce_session_end() returns trigger language plpgsql as $$
begin
    perform pg_notify('session_ended', old.id::text);
    return null;
end $$;
create trigger announce_end after delete on sessions for each row execute function announce_session_end();

alter table users enable row level security;
create policy self_or_agent on users for select using (id = caller_id() or (select caller_is_agent()));
create policy edit_self on users for update using (id = caller_id());

alter table sessions enable row level security;
create policy own on sessions using (user_id = caller_id());

alter table idempotency_keys enable row level security;
create policy own on idempotency_keys using (user_id = caller_id());

grant execute on function caller_id, caller_is_agent, session_caller to spares_app;
grant select, update (display_name, company_name, phone, contact_email, push_enabled) on users to spares_app;
grant select (id, user_id), delete on sessions to spares_app;
grant select, insert, update on idempotency_keys to spares_app;
