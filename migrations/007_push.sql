-- One phone for each session, so that signing out, or being signed out, ends its pushes.
create table devices (
    id uuid primary key default gen_random_uuid(),
    token text not null unique,
    platform text not null check (platform in ('android', 'ios')),
    user_id uuid not null references users on delete cascade,
    session_id uuid not null unique references sessions on delete cascade
);
create index on devices (user_id);

create table push_outbox (
    id bigint generated always as identity primary key,
    device_id uuid not null references devices on delete cascade,
    -- The customer whom it concerns. A push to an agent may quote them, so it is erased with them.
    customer_id uuid not null references users on delete cascade,
    title text not null,
    body text not null,
    link text not null,
    badge integer,
    attempts integer not null default 0,
    due_at timestamptz not null default now(),
    expires_at timestamptz(3) not null default now() + interval '1 day'
);
create index on push_outbox (due_at);
create index on push_outbox (device_id, id);
create index on push_outbox (customer_id);

-- A token follows the account last signed in on that phone. Pushes still waiting for the former account go.
create function register_device(device_token text, device_platform text, session uuid) returns void
language plpgsql security definer set search_path = public as $$
begin
    perform pg_advisory_xact_lock(hashtextextended(device_token, 0));
    perform from sessions where id = session and user_id = caller_id() for no key update;
    if not found then
        return;
    end if;
    delete from devices
    where (token = device_token and user_id <> caller_id()) or (session_id = session and token <> device_token);
    insert into devices (token, platform, user_id, session_id) values (device_token, device_platform, caller_id(), session)
    on conflict (token) do update set platform = excluded.platform, session_id = excluded.session_id;
end $$;

-- Call in the transaction of the news itself. Anyone may push to an agent; only an agent may push to a customer.
-- `link` is the path in the app that a tap opens, and `badge` the number for the app's icon.
create function enqueue_push(recipients uuid[], customer uuid, title text, body text, link text, badge integer default null)
returns void language plpgsql security definer set search_path = public as $$
begin
    -- The cuts keep a payload under both services' 4 KB. The lock passes over a phone that is signing out just now.
    insert into push_outbox (device_id, customer_id, title, body, link, badge)
    select d.id, customer, left(title, 80), case when length(body) > 240 then left(body, 239) || '…' else body end, link, badge
    from devices d join users u on u.id = d.user_id
    where d.user_id = any (recipients) and u.push_enabled and (u.role = 'agent' or (select caller_is_agent()))
    for key share of d;
    if found then
        perform pg_notify('push_enqueued', '');
    end if;
end $$;

create function drop_waiting_pushes() returns trigger language plpgsql security definer set search_path = public as $$
begin
    delete from push_outbox where device_id in (select id from devices where user_id = new.id);
    return null;
end $$;
create trigger drop_waiting_pushes after update of push_enabled on users for each row when (not new.push_enabled)
execute function drop_waiting_pushes();

-- Requests reach both tables through these functions alone.
grant execute on function register_device, enqueue_push to spares_app;
