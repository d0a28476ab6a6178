-- Parts ID and quote requests share a table, since customers and agents both page through them together.
create table requests (
    id uuid primary key default gen_random_uuid(),
    number bigint not null generated always as identity (start with 10001) unique,
    kind text not null,
    ref text not null generated always as (case kind when 'quote' then 'QR-' else 'ID-' end || number::text) stored,
    owner_id uuid default caller_id() references users on delete set null,
    status text not null default 'submitted',
    agent_note text,
    created_at timestamptz(3) not null default now(),
    updated_at timestamptz(3) not null default now(),

    manufacturer text not null default '',
    model text not null default '',
    serial text,
    description text not null default '',
    quantity integer check (quantity between 1 and 99),
    contact_pref text check (contact_pref in ('phone', 'email')),
    phone text,
    photo_urls text[] not null default '{}' check (cardinality(photo_urls) <= 3),
    identified_part_id bigint references parts on delete set null,

    -- No foreign key: a quote outlives its list.
    list_id uuid,
    list_name text not null default '',
    snapshot jsonb not null default '[]',
    item_count integer not null generated always as (jsonb_array_length(snapshot)) stored,

    check (
        kind = 'part_id' and status in ('submitted', 'in_progress', 'identified', 'not_found', 'closed')
        or kind = 'quote' and status in ('submitted', 'in_progress', 'quoted', 'closed')
    )
);

-- One for each way that a page is filtered, so that a page costs the same however long the queue.
create index on requests (owner_id, number);
create index on requests (kind, number);
create index on requests (status, number);
create index on requests (kind, status, number);
create index on requests (number) where status in ('submitted', 'in_progress');
create index on requests (kind, number) where status in ('submitted', 'in_progress');

create index on requests (list_id, created_at) where list_id is not null;
create index on requests (identified_part_id) where identified_part_id is not null;

create trigger touch before update on requests for each row execute function touch_updated_at();

-- Deleting an account leaves only the reference, closed. The agent's note goes too, as it may name the customer.
create function scrub_request() returns trigger language plpgsql as $$
begin
    new.status = 'closed';
    new.agent_note = null;
    new.manufacturer = '';
    new.model = '';
    new.serial = null;
    new.description = '';
    new.quantity = null;
    new.contact_pref = null;
    new.phone = null;
    new.photo_urls = '{}';
    new.identified_part_id = null;
    new.list_id = null;
    new.list_name = '';
    new.snapshot = '[]';
    return new;
end $$;
create trigger scrub before update on requests for each row when (new.owner_id is null) execute function scrub_request();

alter table requests enable row level security;
create policy own_or_agent on requests for select using ((select caller_is_agent()) or owner_id = caller_id());
create policy submit_own on requests for insert with check (owner_id = caller_id());
create policy agents_handle on requests for update using ((select caller_is_agent()));

grant
    select,
    insert (
        id, kind, manufacturer, model, serial, description, quantity, contact_pref, phone, photo_urls,
        list_id, list_name, snapshot
    ),
    update (status, agent_note, identified_part_id)
on requests to spares_app;
