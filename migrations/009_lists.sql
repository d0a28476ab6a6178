create table lists (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null default caller_id() references users on delete cascade,
    name text not null check (is_label(name, 60)),
    created_at timestamptz(3) not null default now(),
    -- Every edit of a list or its items sets this first, so its row lock puts simultaneous edits in order.
    updated_at timestamptz(3) not null default now()
);
create unique index lists_name on lists (owner_id, fold_case(name));

create table list_items (
    id uuid primary key default gen_random_uuid(),
    list_id uuid not null references lists on delete cascade,
    -- A part that a list holds cannot be deleted. It is made inactive instead.
    part_id bigint not null references parts on delete restrict,
    quantity integer not null default 1 check (quantity between 1 and 999),
    note text not null default '' check (length(note) <= 200),
    -- From 0, without gaps.
    position integer not null,
    unique (list_id, part_id)
);
create index on list_items (part_id);

-- Agents see a quote's snapshot, never the list itself.
alter table lists enable row level security;
create policy own on lists using (owner_id = caller_id());

alter table list_items enable row level security;
create policy own on list_items using (exists (select from lists where lists.id = list_id));

grant select, insert, update, delete on lists, list_items to spares_app;
