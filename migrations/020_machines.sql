create table machines (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null default caller_id() references users on delete cascade,
    model_id bigint references models on delete set null,
    -- The names are kept too, so that a machine outlives its model's row in the catalogue.
    manufacturer text not null check (is_label(manufacturer, 120)),
    model text not null check (is_label(model, 200)),
    name text not null check (is_label(name, 80)),
    serial text not null default '' check (length(serial) <= 100),
    note text not null default '' check (length(note) <= 500),
    created_at timestamptz(3) not null default now(),
    updated_at timestamptz(3) not null default now()
);
create index on machines (owner_id, id);
create index on machines (model_id) where model_id is not null;

create trigger touch before update on machines for each row execute function touch_updated_at();

alter table machines enable row level security;
create policy own on machines using (owner_id = caller_id());
create policy agents_read on machines for select using ((select caller_is_agent()));

grant select, insert (id, model_id, manufacturer, model, name, serial, note), update (name, serial, note), delete
on machines to spares_app;
